import { useRouter } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  convertPhotos,
  discardImport,
  type PhotoImport,
  startImportedDraft,
} from '@/actions/importPhotos';
import { isStorageLow } from '@/actions/storageUsage';
import { useServices } from '@/hooks/useServices';
import { isLowResolution } from '@/models/importRules';
import { getCutCount, type LayoutId } from '@/models/layout';
import { useSettingsStore } from '@/stores/settings.store';
import { showToast } from '@/stores/toast.store';

import { ProgressSheet } from '../ProgressSheet';
import { ImportLayoutSheet } from './ImportLayoutSheet';

interface ImportControls {
  /** Opens the system photo picker, and then Review. */
  startImport: () => void;
  /** True while the picker is open or its photos are being converted. */
  isImporting: boolean;
  importSheets: ReactElement;
}

export const useImportPhotos = (): ImportControls => {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const isRunningRef = useRef(false);
  const [isImporting, setIsImporting] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [incompleteImport, setIncompleteImport] = useState<PhotoImport | null>(
    null,
  );

  const runStep = async (step: () => Promise<void>): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsImporting(true);
    try {
      await step();
    } catch {
      const isLowOnStorage = await isStorageLow(services);
      showToast(
        'error',
        t(isLowOnStorage ? 'import.storageFull' : 'import.failed'),
      );
    } finally {
      isRunningRef.current = false;
      setIsImporting(false);
      setProgress(null);
    }
  };

  const openReview = async (
    photoImport: PhotoImport,
    layoutId: LayoutId,
  ): Promise<void> => {
    await startImportedDraft(services, photoImport, layoutId);
    setIncompleteImport(null);
    router.navigate('/review');
    const names = photoImport.photos
      .filter(({ shot }) => isLowResolution(shot, layoutId))
      .map(({ name }) => name)
      .join(', ');
    if (names) showToast('info', t('import.lowResolution', { names }));
  };

  const importPhotos = async (): Promise<void> => {
    const layoutId = useSettingsStore.getState().lastLayoutId;
    const cutCount = getCutCount(layoutId);
    const pickedPhotos = await services.photoPicker.pickPhotos(cutCount);
    if (pickedPhotos.length === 0) return;

    setProgress(0);
    const photoImport = await convertPhotos(
      services,
      pickedPhotos,
      setProgress,
    );
    if (photoImport.photos.length >= cutCount) {
      await openReview(photoImport, layoutId);
    } else if (
      photoImport.failedNames.length > 0 &&
      (await isStorageLow(services))
    ) {
      await discardImport(services, photoImport);
      showToast('error', t('import.storageFull'));
    } else {
      setIncompleteImport(photoImport);
    }
  };

  const startImport = (): void => void runStep(importPhotos);

  const discardIncompleteImport = (): void => {
    if (!incompleteImport || isRunningRef.current) return;
    void discardImport(services, incompleteImport);
    setIncompleteImport(null);
  };

  const importSheets = (
    <>
      <ProgressSheet
        isOpen={progress !== null}
        title={t('import.progress')}
        fraction={progress ?? 0}
      />
      <ImportLayoutSheet
        photoImport={incompleteImport}
        onSelectLayout={(layoutId) => {
          if (incompleteImport)
            void runStep(() => openReview(incompleteImport, layoutId));
        }}
        onPickAgain={() => {
          discardIncompleteImport();
          startImport();
        }}
        onClose={discardIncompleteImport}
      />
    </>
  );
  return { startImport, isImporting, importSheets };
};
