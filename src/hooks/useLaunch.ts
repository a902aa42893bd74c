import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { initializeStorage } from '@/actions/initializeStorage';
import { loadLibrary } from '@/actions/loadLibrary';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';

import { useAppFonts } from './useAppFonts';
import { useServices } from './useServices';

void SplashScreen.preventAutoHideAsync();

/** Returns true once the first screen can render. The library loads after that screen is painted. */
export const useLaunch = (): boolean => {
  const services = useServices();
  const areFontsReady = useAppFonts();
  const [isStorageReady, setIsStorageReady] = useState(false);
  const isLaunched = areFontsReady && isStorageReady;

  useEffect(() => {
    void initializeStorage(services).then(() => setIsStorageReady(true));
  }, [services]);

  useEffect(() => {
    if (!isLaunched) return;
    void SplashScreen.hideAsync();
    void waitForNextFrame().then(() => loadLibrary(services));
  }, [isLaunched, services]);

  return isLaunched;
};
