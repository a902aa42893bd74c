import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { i18n } from '@/i18n/i18n';

import { registerFallbackFonts } from './browser/registerFallbackFonts';
import { createPreviewControls } from './previewControls';
import { createStandInServices } from './services/createStandInServices';
import { openPersistentStorage } from './services/openPersistentStorage';

export const startApp = async (): Promise<void> => {
  registerFallbackFonts();
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  const storage = await openPersistentStorage();
  const services = createStandInServices(storage);
  window.previewControls = createPreviewControls(services, storage);
  registerRootComponent(() => <App services={services} />);
};
