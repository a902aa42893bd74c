import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLibraryStore } from '@/stores/library.store';

import { ThumbnailFan } from './ThumbnailFan';

/** What a backup made now would hold. */
export const LibraryOverview = (): ReactElement => {
  const { t } = useTranslation();
  const summaries = useLibraryStore((state) => state.summaries);
  const isLandscape = useIsLandscape();
  const isEmpty = summaries.length === 0;
  const alignmentClass = isLandscape ? 'text-left' : 'text-center';
  return (
    <View
      className={`items-center justify-center ${isLandscape ? 'flex-row gap-8' : 'flex-col gap-4'}`}
    >
      {isEmpty ? (
        <View className="size-24 items-center justify-center rounded-full bg-control">
          <Icon name="folder-zip-outline" size={44} color="accent" />
        </View>
      ) : (
        <ThumbnailFan summaries={summaries} />
      )}
      <View className="max-w-72 shrink gap-1">
        <AppText
          role="heading"
          size="lg"
          weight="extrabold"
          className={alignmentClass}
        >
          {isEmpty
            ? t('backup.create.emptyTitle')
            : t('common.stripCount', { count: summaries.length })}
        </AppText>
        <AppText size="sm" color="muted" className={alignmentClass}>
          {t(
            isEmpty
              ? 'backup.create.emptyDescription'
              : 'backup.create.description',
          )}
        </AppText>
      </View>
    </View>
  );
};
