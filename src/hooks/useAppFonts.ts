import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import jakartaMedium from '@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf';
import jakartaBold from '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf';
import jakartaExtraBold from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/theme/tokens';

/** Returns true once loading has ended. After a failure the app runs in the system font. */
export const useAppFonts = (): boolean => {
  const [isLoaded, error] = useFonts({
    [fontFamilies.medium]: jakartaMedium,
    [fontFamilies.bold]: jakartaBold,
    [fontFamilies.extrabold]: jakartaExtraBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
};
