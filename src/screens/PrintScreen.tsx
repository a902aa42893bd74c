import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { BlankStripsIllustration } from '@/components/library/BlankStripsIllustration';
import { LibraryErrorState } from '@/components/library/LibraryErrorState';
import { LoadingState } from '@/components/LoadingState';
import { PrintComposer } from '@/components/print/PrintComposer';
import { StripPicker } from '@/components/print/StripPicker';
import { Screen } from '@/components/Screen';
import { useOpenCameraAction } from '@/components/useOpenCameraAction';
import { usePrintJob } from '@/hooks/print/usePrintJob';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useLibraryStore } from '@/stores/library.store';

export const PrintScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openCameraAction = useOpenCameraAction();
  // A link that repeats the parameter gives an array, which `String` also joins with commas.
  const { ids = '' } = useLocalSearchParams();
  const job = usePrintJob(String(ids).split(','));
  const { status, summaries } = useLibraryStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const closePicker = (): void => setIsPickerOpen(false);
  useBackGuard(isPickerOpen, closePicker);

  if (isPickerOpen) {
    return (
      <Screen>
        <StripPicker
          summaries={summaries}
          initialIds={job.summaries.map(({ id }) => id)}
          onDone={(stripIds) => {
            job.setStripIds(stripIds);
            closePicker();
          }}
          onClose={closePicker}
        />
      </Screen>
    );
  }
  if (job.summaries.length > 0) {
    return (
      <Screen>
        <PrintComposer job={job} onChooseStrips={openPicker} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('print.title')} />
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <LibraryErrorState />}
      {status === 'ready' && summaries.length > 0 && (
        <EmptyState
          illustration="printer-outline"
          title={t('print.emptyTitle')}
          message={t('print.emptyMessage')}
          actions={[
            {
              label: t('print.chooseStrips'),
              icon: 'plus',
              onPress: openPicker,
            },
          ]}
        />
      )}
      {status === 'ready' && summaries.length === 0 && (
        <EmptyState
          illustration={<BlankStripsIllustration />}
          title={t('library.emptyTitle')}
          message={t('print.noStripsMessage')}
          actions={[openCameraAction]}
        />
      )}
    </Screen>
  );
};
