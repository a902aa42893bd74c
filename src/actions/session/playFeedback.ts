import type { Services } from '@/services/services';
import type { SoundName } from '@/services/sound.service';
import { getCameraController } from '@/stores/camera.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useVolumeStore } from '@/stores/volume.store';

/** Plays the sound, and for a shot or the finish also the vibration, each as its setting allows. */
export const playFeedback = (services: Services, name: SoundName): void => {
  const { sound, vibration } = useSettingsStore.getState();
  const isPlayedBySystem =
    name === 'shutter' &&
    getCameraController()?.capabilities.hasSystemShutterSound;

  if (sound && !useVolumeStore.getState().isMuted && !isPlayedBySystem) {
    services.sound.playSound(name);
  }
  if (vibration && name !== 'tick') services.haptics.playVibration(name);
};
