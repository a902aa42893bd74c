import { useAppFonts } from './useAppFonts';

export const useLaunch = (): boolean => useAppFonts();
