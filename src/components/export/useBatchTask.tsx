import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchOptions } from '@/actions/exportFiles';
import { ProgressSheet } from '@/components/ProgressSheet';

/** A batch that ends sooner shows no sheet, which would only flash. */
const SHEET_DELAY_MS = 250;

interface Batch {
  title: string;
  totalCount: number;
  isCancellable: boolean;
}

interface BatchTask {
  /** Runs `task` with progress. A call made while another task is running does nothing. */
  runBatch: (
    batch: Batch,
    task: (options: BatchOptions) => Promise<void>,
  ) => Promise<void>;
  progressSheet: ReactElement;
}

export const useBatchTask = (): BatchTask => {
  const { t } = useTranslation();
  const [visibleBatch, setVisibleBatch] = useState<Batch | null>(null);
  const [completedCount, setCompletedCount] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runBatch: BatchTask['runBatch'] = async (batch, task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setCompletedCount(0);
    const timer = setTimeout(() => setVisibleBatch(batch), SHEET_DELAY_MS);
    try {
      await task({ onProgress: setCompletedCount, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      controllerRef.current = null;
      setVisibleBatch(null);
    }
  };

  const totalCount = visibleBatch?.totalCount ?? 0;
  const progressSheet = (
    <ProgressSheet
      // A share task continues after its last item, while the system's sheet is open.
      isOpen={completedCount < totalCount}
      title={visibleBatch?.title ?? ''}
      message={
        totalCount > 1
          ? t('fileExport.progress', { completedCount, totalCount })
          : undefined
      }
      fraction={completedCount / Math.max(totalCount, 1)}
      onCancel={
        visibleBatch?.isCancellable
          ? () => controllerRef.current?.abort()
          : undefined
      }
    />
  );

  return { runBatch, progressSheet };
};
