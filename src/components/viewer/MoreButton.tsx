import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFileExport } from '@/components/export/useFileExport';
import { IconButton } from '@/components/IconButton';
import { LinkRow } from '@/components/LinkRow';
import { Sheet } from '@/components/Sheet';
import type { StripSummary } from '@/models/stripSummary';

import { StoryPreview } from './StoryPreview';
import { useEditAgain } from './useEditAgain';

interface Props {
  summary: StripSummary;
}

/** The More button, with its menu and the sheets that the menu opens. */
export const MoreButton = ({ summary }: Props): ReactElement => {
  const { t } = useTranslation();
  const { requestEdit, editSheets } = useEditAgain(summary.id);
  const { shareFiles, saveFiles, exportSheets } = useFileExport();
  const [openSheet, setOpenSheet] = useState<'menu' | 'story' | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('viewer.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t(`layouts.${summary.layoutId}`)}
        message={t('viewer.details', {
          width: summary.width,
          height: summary.height,
          fileFormat: summary.format.toUpperCase(),
        })}
      >
        <View className="gap-1 rounded-card bg-control px-4 py-2">
          <LinkRow
            icon="image-edit-outline"
            label={t('viewer.editAgain')}
            description={t('viewer.editAgainHint')}
            onPress={() => {
              closeSheet();
              requestEdit();
            }}
          />
          <LinkRow
            icon="cellphone"
            label={t('story.title')}
            description={t('story.hint')}
            onPress={() => setOpenSheet('story')}
          />
        </View>
      </Sheet>
      <Sheet
        isOpen={openSheet === 'story'}
        onClose={closeSheet}
        title={t('story.title')}
      >
        <StoryPreview
          key={retryCount}
          stripId={summary.id}
          shareFiles={shareFiles}
          saveFiles={saveFiles}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      </Sheet>
      {editSheets}
      {exportSheets}
    </>
  );
};
