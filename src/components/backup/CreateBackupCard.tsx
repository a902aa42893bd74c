import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createBackup,
  type CreatedBackup,
} from '@/actions/backup/createBackup';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { BackupTask } from '@/hooks/useBackupTask';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toast.store';

import { BackupReadySheet } from './BackupReadySheet';
import { FailureSheet } from './FailureSheet';
import { LibraryOverview } from './LibraryOverview';

interface Props {
  runTask: BackupTask['runTask'];
}

export const CreateBackupCard = memo(function CreateBackupCard({
  runTask,
}: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [readyBackup, setReadyBackup] = useState<CreatedBackup | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const shareBackup = ({ zipPath }: CreatedBackup): void => {
    services.sharing
      .shareFiles([zipPath])
      .catch(() => showToast('error', t('backup.create.shareFailed')));
  };

  const startBackup = async (): Promise<void> => {
    setFailure(null);
    const outcome = await runTask(t('backup.create.progress'), (controls) =>
      createBackup(services, controls),
    );
    if (outcome.status === 'failed') setFailure(outcome);
    if (outcome.status === 'cancelled')
      showToast('info', t('backup.create.cancelled'));
    if (outcome.status === 'done') {
      setReadyBackup(outcome.result);
      shareBackup(outcome.result);
    }
  };

  return (
    <Card>
      <View className="gap-5 pb-3 pt-4">
        <LibraryOverview />
        <Button
          icon="tray-arrow-up"
          label={t('backup.create.action')}
          onPress={() => void startBackup()}
        />
      </View>
      <BackupReadySheet
        backup={readyBackup}
        onShare={shareBackup}
        onClose={() => setReadyBackup(null)}
      />
      <FailureSheet
        operation="create"
        failure={failure}
        onRetry={() => void startBackup()}
        onClose={() => setFailure(null)}
      />
    </Card>
  );
});
