import { create } from 'zustand';

/** `isMuted` is true while the app has raised a volume of 0 in order to detect the volume keys. */
export const useVolumeStore = create(() => ({ isMuted: false }));
