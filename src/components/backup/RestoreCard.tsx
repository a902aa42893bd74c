import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  closeBackup,
  openBackup,
  type OpenedBackup,
} from '@/actions/backup/openBackup';
import {
  restoreBackup,
  type RestoreMode,
} from '@/actions/backup/restoreBackup';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { BackupTask, TaskOutcome } from '@/hooks/useBackupTask';
import { useServices } from '@/hooks/useServices';
import { i18n } from '@/i18n/i18n';
import { createUnreadableError } from '@/models/backupError';
import type { PickedDocument } from '@/services/documentPicker.service';
import { showToast } from '@/stores/toast.store';

import { FailureSheet } from './FailureSheet';
import { IconHeading } from './IconHeading';
import { RestoreChoiceSheets } from './RestoreChoiceSheets';

interface Props {
  runTask: BackupTask['runTask'];
}

export const RestoreCard = memo(function RestoreCard({
  runTask,
}: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const showFailureOrCancellation = (outcome: TaskOutcome<unknown>): void => {
    if (outcome.status === 'failed') setFailure(outcome);
    if (outcome.status === 'cancelled')
      showToast('info', t('backup.restore.cancelled'));
  };

  const pickDocument = async (): Promise<PickedDocument | null> => {
    setFailure(null);
    setIsPicking(true);
    try {
      return await services.documentPicker.pickZipFile();
    } catch (error) {
      setFailure({ error: createUnreadableError('copyFailed', error) });
      return null;
    } finally {
      setIsPicking(false);
    }
  };

  const pickBackup = async (): Promise<void> => {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) return;
    const outcome = await runTask(t('backup.restore.opening'), (controls) =>
      openBackup(services, pickedDocument, controls),
    );
    showFailureOrCancellation(outcome);
    if (outcome.status === 'done') setOpenedBackup(outcome.result);
  };

  const startRestore = async (
    backup: OpenedBackup,
    mode: RestoreMode,
  ): Promise<void> => {
    setOpenedBackup(null);
    const outcome = await runTask(t('backup.restore.progress'), (controls) =>
      restoreBackup(services, backup, mode, controls),
    );
    showFailureOrCancellation(outcome);
    if (outcome.status === 'done') {
      // Replace can change the language, which this render's `t` would not follow.
      showToast(
        'success',
        mode === 'merge'
          ? i18n.t('backup.restore.merged', { ...outcome.result })
          : i18n.t('backup.restore.replaced', {
              count: outcome.result.addedCount,
            }),
      );
    }
  };

  const dismissBackup = (): void => {
    setOpenedBackup(null);
    void closeBackup(services);
  };

  return (
    <Card>
      <View className="gap-4 py-3">
        <IconHeading
          icon="backup-restore"
          title={t('backup.restore.title')}
          description={t('backup.restore.description')}
        />
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('backup.restore.action')}
          isBusy={isPicking}
          onPress={() => void pickBackup()}
        />
      </View>
      <RestoreChoiceSheets
        backup={openedBackup}
        onChoose={(backup, mode) => void startRestore(backup, mode)}
        onClose={dismissBackup}
      />
      <FailureSheet
        operation="restore"
        failure={failure}
        onRetry={() => void pickBackup()}
        onClose={() => setFailure(null)}
      />
    </Card>
  );
});
