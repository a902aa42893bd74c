import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressSheet } from '@/components/ProgressSheet';
import type { BackupTask } from '@/hooks/useBackupTask';

interface Props {
  task: BackupTask;
}

export const TaskProgressSheet = ({
  task: { progress, cancelTask },
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ProgressSheet
      isOpen={progress !== null}
      title={progress?.title ?? ''}
      message={t(
        progress?.isCancelling ? 'backup.cancelling' : 'backup.keepOpen',
      )}
      fraction={progress?.fraction ?? 0}
      onCancel={cancelTask}
    />
  );
};
