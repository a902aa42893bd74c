import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { startStripEdit } from '@/actions/startStripEdit';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useBatchTask } from '@/components/export/useBatchTask';
import { useServices } from '@/hooks/useServices';
import { useDraftStore } from '@/stores/draft.store';
import { showToast } from '@/stores/toast.store';

interface EditAgain {
  /** Opens the strip in the Editor, after a confirmation when that discards a draft. */
  requestEdit: () => void;
  editSheets: ReactElement;
}

export const useEditAgain = (stripId: string): EditAgain => {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { runBatch, progressSheet } = useBatchTask();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = (): void => setIsConfirming(false);

  const openEditor = (): void => {
    closeConfirmation();
    const title = t('viewer.editAgain');
    runBatch({ title, totalCount: 1, isCancellable: false }, async () => {
      await startStripEdit(services, stripId);
      router.push('/editor');
    }).catch(() => showToast('error', t('viewer.editFailed')));
  };

  const requestEdit = (): void =>
    useDraftStore.getState().draft ? setIsConfirming(true) : openEditor();

  const editSheets = (
    <>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={t('viewer.replaceDraftTitle')}
        message={t('viewer.replaceDraftMessage')}
        actions={[
          {
            label: t('common.discard'),
            variant: 'danger',
            onPress: openEditor,
          },
          { label: t('common.cancel'), onPress: closeConfirmation },
        ]}
      />
      {progressSheet}
    </>
  );

  return { requestEdit, editSheets };
};
