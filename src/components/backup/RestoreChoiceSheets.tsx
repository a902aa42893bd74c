import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenedBackup } from '@/actions/backup/openBackup';
import type { RestoreMode } from '@/actions/backup/restoreBackup';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Sheet } from '@/components/Sheet';
import { useDateLocale } from '@/hooks/useDateLocale';
import { formatDate } from '@/i18n/formatDate';
import { useLibraryStore } from '@/stores/library.store';

import { formatContents } from './formatContents';
import { IconHeading } from './IconHeading';
import { RestoreModeButton } from './RestoreModeButton';

interface Props {
  /** Null closes the sheets. */
  backup: OpenedBackup | null;
  onChoose: (backup: OpenedBackup, mode: RestoreMode) => void;
  onClose: () => void;
}

/** Shows what a backup holds and asks for Merge or Replace. Replacing any strip needs a confirmation. */
export const RestoreChoiceSheets = ({
  backup,
  onChoose,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const locale = useDateLocale();
  const localStripCount = useLibraryStore((state) => state.summaries.length);
  const [isConfirming, setIsConfirming] = useState(false);

  const chooseMode = (mode: RestoreMode): void => {
    setIsConfirming(false);
    if (backup) onChoose(backup, mode);
  };

  return (
    <>
      <Sheet
        isOpen={backup !== null && !isConfirming}
        onClose={onClose}
        title={t('backup.restore.choiceTitle')}
      >
        {backup && (
          <View className="gap-2.5">
            <View className="rounded-card bg-background p-3">
              <IconHeading
                icon="folder-zip-outline"
                title={formatContents(
                  t,
                  backup.manifest.stripIds.length,
                  backup.byteCount,
                )}
                description={formatDate(
                  new Date(backup.manifest.createdAt),
                  'dayWithTime',
                  locale,
                )}
              />
            </View>
            <RestoreModeButton
              isPrimary
              icon="image-plus"
              label={t('backup.restore.merge')}
              description={t('backup.restore.mergeHint')}
              onPress={() => chooseMode('merge')}
            />
            <RestoreModeButton
              icon="swap-horizontal"
              label={t('backup.restore.replace')}
              description={
                localStripCount > 0
                  ? t('backup.restore.replaceHint', { count: localStripCount })
                  : t('backup.restore.replaceEmptyHint')
              }
              onPress={() =>
                localStripCount > 0
                  ? setIsConfirming(true)
                  : chooseMode('replace')
              }
            />
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onClose}
            />
          </View>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('backup.restore.confirmTitle', { count: localStripCount })}
        message={t('backup.restore.confirmMessage')}
        // Cancel comes first, under the finger, so that a double tap on Replace cannot confirm it.
        actions={[
          {
            variant: 'secondary',
            label: t('common.cancel'),
            onPress: () => setIsConfirming(false),
          },
          {
            variant: 'danger',
            icon: 'trash-can-outline',
            label: t('backup.restore.replace'),
            onPress: () => chooseMode('replace'),
          },
        ]}
      />
    </>
  );
};
