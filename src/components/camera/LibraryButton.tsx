import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStripFilePath } from '@/actions/stripPaths';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useServices } from '@/hooks/useServices';
import { useLibraryStore } from '@/stores/library.store';

/** Shows the top of the newest strip, or an icon while the library is empty. */
export const LibraryButton = (): ReactElement => {
  const { t } = useTranslation();
  const { files } = useServices();
  const newestStrip = useLibraryStore(({ summaries }) => summaries[0]);

  return (
    <PressableScale
      aria-label={t('common.library')}
      pressedScale={0.9}
      onPress={() => router.navigate('/library')}
      className="size-[52px] items-center justify-center rounded-tile border-2 border-outline bg-control p-0.5"
    >
      {newestStrip ? (
        <View aria-hidden className="size-full overflow-hidden rounded-[10px]">
          <Image
            source={files.getUri(
              getStripFilePath(newestStrip.id, newestStrip.thumbnail.filePath),
            )}
            alt=""
            cachePolicy="memory"
            contentFit="cover"
            contentPosition="top"
            style={{ flex: 1 }}
          />
        </View>
      ) : (
        <Icon name="image-multiple-outline" />
      )}
    </PressableScale>
  );
};
