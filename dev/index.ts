import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitModule from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

const startPreview = async (): Promise<void> => {
  // Skia's modules read the CanvasKit global when they are evaluated, so the app loads after it.
  await LoadSkiaWeb({
    locateFile: () => Asset.fromModule(canvasKitModule).uri,
  });
  const { startApp } = await import('./startApp');
  await startApp();
};

void startPreview();
