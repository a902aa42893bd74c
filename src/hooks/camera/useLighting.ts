import { type Lighting, resolveLighting } from '@/models/camera/lighting';
import { useCameraStore } from '@/stores/camera.store';
import { useSettingsStore } from '@/stores/settings.store';

export const useLighting = (): Lighting => {
  const flash = useSettingsStore((settings) => settings.flash);
  const capabilities = useCameraStore((state) => state.capabilities);
  return resolveLighting(flash, capabilities);
};
