import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BatchOptions } from '@/actions/exportFiles';
import { deleteExportFiles } from '@/actions/writeExportFile';
import { Button } from '@/components/Button';
import { useServices } from '@/hooks/useServices';
import type { ExportFile } from '@/models/exportFileName';
import { showToast } from '@/stores/toast.store';

import { useBatchTask } from './useBatchTask';
import { useFileExport } from './useFileExport';

type Destination = 'share' | 'gallery';

interface Props {
  saveLabel: string;
  progressTitle: string;
  /** The value that `onProgress` reaches when `createFiles` is done. */
  stepCount: number;
  /** Resolves with temporary files, which are deleted after use, or with none after an abort. */
  createFiles: (options: BatchOptions) => Promise<ExportFile[]>;
  /** Returns the translated message for a rejection of `createFiles`. */
  getErrorMessage: (error: unknown) => string;
}

/** Share and Save for files that are made on demand, with progress and Cancel. */
export const RenderedExportButtons = ({
  saveLabel,
  progressTitle,
  stepCount,
  createFiles,
  getErrorMessage,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const { runBatch, progressSheet } = useBatchTask();
  const { shareFiles, saveFiles, requestGalleryAccess, exportSheets } =
    useFileExport();
  const [busyDestination, setBusyDestination] = useState<Destination | null>(
    null,
  );

  const exportToDestination = async (
    destination: Destination,
  ): Promise<void> => {
    const batch = {
      title: progressTitle,
      totalCount: stepCount,
      isCancellable: true,
    };
    let files: ExportFile[] = [];
    try {
      await runBatch(batch, async (options) => {
        files = await createFiles(options);
      });
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
    if (files.length > 0) {
      await (destination === 'share' ? shareFiles(files) : saveFiles(files));
      await deleteExportFiles(services, files);
    }
  };

  const handlePress = async (destination: Destination): Promise<void> => {
    setBusyDestination(destination);
    const isAllowed = destination === 'share' || (await requestGalleryAccess());
    if (isAllowed) await exportToDestination(destination);
    setBusyDestination(null);
  };

  return (
    <View className="flex-row gap-2.5 px-4 pb-1 pt-2">
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        isBusy={busyDestination === 'share'}
        disabled={busyDestination === 'gallery'}
        onPress={() => void handlePress('share')}
        className="shrink grow"
      />
      <Button
        icon="tray-arrow-down"
        label={saveLabel}
        isBusy={busyDestination === 'gallery'}
        disabled={busyDestination === 'share'}
        onPress={() => void handlePress('gallery')}
        className="shrink grow"
      />
      {progressSheet}
      {exportSheets}
    </View>
  );
};
