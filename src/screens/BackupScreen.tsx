import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CreateBackupCard } from '@/components/backup/CreateBackupCard';
import { RestoreCard } from '@/components/backup/RestoreCard';
import { TaskProgressSheet } from '@/components/backup/TaskProgressSheet';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { LibraryErrorState } from '@/components/library/LibraryErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useBackupTask } from '@/hooks/useBackupTask';
import { useLibraryStore } from '@/stores/library.store';

export const BackupScreen = (): ReactElement => {
  const { t } = useTranslation();
  const status = useLibraryStore((state) => state.status);
  const task = useBackupTask();

  // Replace has to say how many strips it removes, so nothing is offered until they are counted.
  if (status !== 'ready') {
    return (
      <Screen>
        <Header title={t('backup.title')} />
        {status === 'loading' ? <LoadingState /> : <LibraryErrorState />}
      </Screen>
    );
  }

  return (
    <ScrollScreen title={t('backup.title')}>
      <CreateBackupCard runTask={task.runTask} />
      <RestoreCard runTask={task.runTask} />
      <View className="flex-row gap-3 px-2">
        <Icon name="cloud-off-outline" size={20} color="muted" />
        <AppText size="sm" color="muted" className="flex-1">
          {t('backup.cloudNotice')}
        </AppText>
      </View>
      <TaskProgressSheet task={task} />
    </ScrollScreen>
  );
};
