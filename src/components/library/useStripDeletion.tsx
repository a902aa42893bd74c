import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DeleteResult, deleteStrips } from '@/actions/deleteStrips';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useBatchTask } from '@/components/export/useBatchTask';
import { runWithThrottledProgress } from '@/helpers/runWithThrottledProgress';
import { useServices } from '@/hooks/useServices';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/toast.store';

interface StripDeletion {
  /** Asks for confirmation, then deletes with progress and reports the result. */
  requestDeletion: (stripIds: readonly string[]) => void;
  deletionSheets: ReactElement;
}

const showDeleteToast = ({ deletedCount, failedCount }: DeleteResult): void => {
  if (failedCount === 0) {
    showToast(
      'success',
      i18n.t('deleteStrips.deleted', { count: deletedCount }),
    );
  } else if (deletedCount === 0) {
    showToast('error', i18n.t('deleteStrips.failed'));
  } else {
    showToast(
      'error',
      i18n.t('deleteStrips.deletedPartly', {
        succeededCount: deletedCount,
        totalCount: deletedCount + failedCount,
      }),
    );
  }
};

/** `onDeleted` is called only when every requested strip was deleted. */
export const useStripDeletion = (onDeleted?: () => void): StripDeletion => {
  const { t } = useTranslation();
  const services = useServices();
  const { runBatch, progressSheet } = useBatchTask();
  const [stripIds, setStripIds] = useState<readonly string[]>([]);
  const count = stripIds.length;
  const closeConfirmation = (): void => setStripIds([]);

  const confirmDeletion = (): void => {
    closeConfirmation();
    const title = t('deleteStrips.deleting');
    void runBatch(
      { title, totalCount: count, isCancellable: false },
      async ({ onProgress }) => {
        const result = await runWithThrottledProgress(
          (onStripHandled) => deleteStrips(services, stripIds, onStripHandled),
          onProgress,
        );
        showDeleteToast(result);
        if (result.failedCount === 0) onDeleted?.();
      },
    );
  };

  const wordingKey = count === 1 ? 'single' : 'multiple';
  const deletionSheets = (
    <>
      <ConfirmSheet
        isOpen={count > 0}
        onClose={closeConfirmation}
        title={t(`deleteStrips.${wordingKey}.title`, { count })}
        message={t(`deleteStrips.${wordingKey}.message`)}
        actions={[
          {
            label: t('common.delete'),
            variant: 'danger',
            icon: 'trash-can-outline',
            onPress: confirmDeletion,
          },
          {
            label: t(`deleteStrips.${wordingKey}.keep`),
            onPress: closeConfirmation,
          },
        ]}
      />
      {progressSheet}
    </>
  );

  return { requestDeletion: setStripIds, deletionSheets };
};
