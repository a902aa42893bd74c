export { RootLayout as default } from '@/components/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';

/** Puts the Camera beneath any screen that a link opens, so that Back always leads somewhere. */
export const unstable_settings = { anchor: 'index' };
