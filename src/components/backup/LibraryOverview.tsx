import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useLibraryStore } from '@/stores/library.store';

import { ThumbnailFan } from './ThumbnailFan';

/** What a backup made now would hold. */
export const LibraryOverview = (): ReactElement => {
  const { t } = useTranslation();
  const summaries = useLibraryStore((state) => state.summaries);
  const isEmpty = summaries.length === 0;
  return (
    <View className="items-center gap-1">
      <View className="pb-3">
        {isEmpty ? (
          <View className="mt-2 size-24 items-center justify-center rounded-full bg-control">
            <Icon name="folder-zip-outline" size={44} color="accent" />
          </View>
        ) : (
          <ThumbnailFan summaries={summaries} />
        )}
      </View>
      <AppText
        role="heading"
        size="lg"
        weight="extrabold"
        className="text-center"
      >
        {isEmpty
          ? t('backup.create.emptyTitle')
          : t('common.stripCount', { count: summaries.length })}
      </AppText>
      <AppText size="sm" color="muted" className="max-w-80 text-center">
        {t(
          isEmpty
            ? 'backup.create.emptyDescription'
            : 'backup.create.description',
        )}
      </AppText>
    </View>
  );
};
