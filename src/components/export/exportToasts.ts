import type { BatchResult } from '@/actions/exportFiles';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/toast.store';

export const showSaveToast = ({
  succeededCount,
  failedCount,
}: BatchResult): void => {
  const totalCount = succeededCount + failedCount;
  if (totalCount === 0) return;
  if (succeededCount === 0) {
    showToast('error', i18n.t('fileExport.saveFailed'));
  } else if (failedCount > 0) {
    showToast(
      'error',
      i18n.t('fileExport.savedPartly', { succeededCount, totalCount }),
    );
  } else if (totalCount === 1) {
    showToast('success', i18n.t('fileExport.saved'));
  } else {
    showToast(
      'success',
      i18n.t('fileExport.savedCount', { count: totalCount }),
    );
  }
};

/** Reports failures only, because the system does not say whether the user completed a share. */
export const showShareToast = ({
  succeededCount,
  failedCount,
}: BatchResult): void => {
  if (failedCount === 0) return;
  const totalCount = succeededCount + failedCount;
  showToast(
    'error',
    succeededCount === 0
      ? i18n.t('fileExport.shareFailed')
      : i18n.t('fileExport.sharedPartly', { succeededCount, totalCount }),
  );
};
