import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitModule from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import { DesktopShell } from './shell/DesktopShell';
import { APP_READY_MESSAGE, shouldShowShell } from './shell/shellProtocol';

const loadApp = async (): Promise<void> => {
  // Skia's modules read the CanvasKit global when they are evaluated, so the app loads after it.
  await LoadSkiaWeb({
    locateFile: () => Asset.fromModule(canvasKitModule).uri,
  });
  const { startApp } = await import('./startApp');
  await startApp();
  window.parent.postMessage(APP_READY_MESSAGE);
};

if (shouldShowShell()) registerRootComponent(DesktopShell);
else void loadApp();
