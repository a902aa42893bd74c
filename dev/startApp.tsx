import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { registerFallbackFonts } from './browser/registerFallbackFonts';
import { createPreviewControls } from './previewControls';
import { createStandInServices } from './services/createStandInServices';
import { openPersistentStorage } from './services/openPersistentStorage';

export const startApp = async (): Promise<void> => {
  registerFallbackFonts();
  const storage = await openPersistentStorage();
  const services = createStandInServices(storage);
  window.previewControls = createPreviewControls(services, storage);
  registerRootComponent(() => <App services={services} />);
};
