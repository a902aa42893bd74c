import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveFilesToGallery, shareFiles } from '@/actions/exportFiles';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useServices } from '@/hooks/useServices';
import type { ExportFile } from '@/models/exportFileName';
import { showToast } from '@/stores/toast.store';

import { showSaveToast, showShareToast } from './exportToasts';
import { useBatchTask } from './useBatchTask';

/** The functions report their own result and never reject. Files are copied, so the caller may delete them. */
export interface FileExport {
  shareFiles: (files: readonly ExportFile[]) => Promise<void>;
  saveFiles: (files: readonly ExportFile[]) => Promise<void>;
  /** Shows the prompt when it resolves with false. `saveFiles` calls it; call it earlier to precede slow work. */
  requestGalleryAccess: () => Promise<boolean>;
  /** The progress sheet and the gallery permission prompt, for the screen to render. */
  exportSheets: ReactElement;
}

export const useFileExport = (): FileExport => {
  const { t } = useTranslation();
  const services = useServices();
  const { runBatch, progressSheet } = useBatchTask();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const closePrompt = (): void => setIsPromptOpen(false);

  const describeBatch = (title: string, files: readonly ExportFile[]) => ({
    title,
    totalCount: files.length,
    isCancellable: files.length > 1,
  });

  const handleShare: FileExport['shareFiles'] = async (files) => {
    try {
      const batch = describeBatch(t('fileExport.preparing'), files);
      await runBatch(batch, async (options) =>
        showShareToast(await shareFiles(services, files, options)),
      );
    } catch {
      showToast('error', t('fileExport.shareFailed'));
    }
  };

  const requestGalleryAccess = async (): Promise<boolean> => {
    try {
      const isAllowed = await services.gallery.requestPermission();
      setIsPromptOpen(!isAllowed);
      return isAllowed;
    } catch {
      showToast('error', t('fileExport.saveFailed'));
      return false;
    }
  };

  const handleSave: FileExport['saveFiles'] = async (files) => {
    if (!(await requestGalleryAccess())) return;
    try {
      const batch = describeBatch(t('fileExport.saving'), files);
      await runBatch(batch, async (options) =>
        showSaveToast(await saveFilesToGallery(services, files, options)),
      );
    } catch {
      showToast('error', t('fileExport.saveFailed'));
    }
  };

  const openSettings = (): void => {
    closePrompt();
    void services.system.openAppSettings();
  };

  const exportSheets = (
    <>
      {progressSheet}
      <ConfirmSheet
        isOpen={isPromptOpen}
        onClose={closePrompt}
        title={t('fileExport.deniedTitle')}
        message={t('fileExport.deniedMessage')}
        actions={[
          { label: t('common.openSettings'), onPress: openSettings },
          { label: t('fileExport.notNow'), onPress: closePrompt },
        ]}
      />
    </>
  );

  return {
    shareFiles: handleShare,
    saveFiles: handleSave,
    requestGalleryAccess,
    exportSheets,
  };
};
