import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CreatedBackup } from '@/actions/backup/createBackup';
import { AppText } from '@/components/AppText';
import { ConfirmSheet } from '@/components/ConfirmSheet';

import { formatContents } from './formatContents';
import { IconHeading } from './IconHeading';

interface Props {
  /** Null closes the sheet. */
  backup: CreatedBackup | null;
  onShare: (backup: CreatedBackup) => void;
  onClose: () => void;
}

/** The system does not report whether the user kept the file, so this never says that it is saved. */
export const BackupReadySheet = ({
  backup,
  onShare,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={backup !== null}
      onClose={onClose}
      title={t('backup.create.ready')}
      message={t('backup.create.readyHint')}
      actions={[
        { label: t('common.done'), onPress: onClose },
        {
          label: t('backup.create.shareAgain'),
          icon: 'share-variant-outline',
          onPress: () => backup && onShare(backup),
        },
      ]}
    >
      {backup && (
        <View className="mb-4 gap-3 rounded-card bg-background p-3">
          <IconHeading
            icon="folder-zip-outline"
            title={formatContents(t, backup.stripCount, backup.byteCount)}
            description={backup.fileName}
          />
          {backup.omittedCount > 0 && (
            <AppText size="sm" color="dangerText" className="px-1">
              {t('backup.create.omitted', { count: backup.omittedCount })}
            </AppText>
          )}
        </View>
      )}
    </ConfirmSheet>
  );
};
