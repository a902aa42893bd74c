import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonStack } from '@/components/ButtonStack';
import type { FileExport } from '@/components/export/useFileExport';
import { LoadingState } from '@/components/LoadingState';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useServices } from '@/hooks/useServices';
import { useStoryImage } from '@/hooks/viewer/useStoryImage';

const MAX_PREVIEW_HEIGHT = 480;

interface Props extends Pick<FileExport, 'shareFiles' | 'saveFiles'> {
  stripId: string;
  onRetry: () => void;
}

/** The content of the story sheet: the image as it will be shared, and its buttons. */
export const StoryPreview = ({
  stripId,
  shareFiles,
  saveFiles,
  onRetry,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { files } = useServices();
  const isLandscape = useIsLandscape();
  const frame = useSafeAreaFrame();
  const storyImage = useStoryImage(stripId);

  if (storyImage.status === 'error') {
    return (
      <View className="gap-5">
        <AppText role="alert" color="dangerText" className="px-1">
          {t('story.failed')}
        </AppText>
        <ButtonStack
          actions={[
            { label: t('common.retry'), icon: 'refresh', onPress: onRetry },
          ]}
        />
      </View>
    );
  }

  const file = storyImage.status === 'ready' ? storyImage.file : null;
  const height = Math.min(frame.height * 0.55, MAX_PREVIEW_HEIGHT);
  const buttonClass = isLandscape ? 'grow-0' : 'grow';
  return (
    <View
      className={`items-center gap-5 ${isLandscape ? 'flex-row px-1' : 'flex-col'}`}
    >
      <View
        className="overflow-hidden rounded-card bg-control"
        style={{ width: (height * 9) / 16, height }}
      >
        {file ? (
          <Image
            accessible
            accessibilityLabel={t('story.preview')}
            source={{ uri: files.getUri(file.path) }}
            cachePolicy="none"
            transition={150}
            style={{ flex: 1 }}
          />
        ) : (
          <LoadingState />
        )}
      </View>
      <View
        className={`gap-2.5 ${isLandscape ? 'flex-1 flex-col-reverse' : 'w-full flex-row'}`}
      >
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('common.save')}
          disabled={!file}
          onPress={() => file && void saveFiles([file])}
          className={buttonClass}
        />
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          disabled={!file}
          onPress={() => file && void shareFiles([file])}
          className={buttonClass}
        />
      </View>
    </View>
  );
};
