import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';

/** Returns the button that leads from an empty state to the Camera. */
export const useOpenCameraAction = (): ButtonProps => {
  const { t } = useTranslation();
  const router = useRouter();
  return {
    label: t('common.openCamera'),
    icon: 'camera',
    onPress: () => router.dismissTo('/'),
  };
};
