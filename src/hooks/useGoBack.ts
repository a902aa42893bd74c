import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to the Camera when the screen has no history. */
export const useGoBack = (): (() => void) => {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
};
