import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StripImage } from '@/components/library/StripImage';
import { StateText } from '@/components/StateText';
import { StripOutline } from '@/components/StripOutline';
import { computeContainedRect, type Size } from '@/helpers/rect';
import type { StripSummary } from '@/models/stripSummary';

import { PrinterMotion } from './PrinterMotion';

interface Props {
  summary: StripSummary;
  /** The space that the strip may fill. */
  maxSize: Size;
  label: string;
  /** False for the neighbours, which screen readers skip. */
  isCurrent: boolean;
  /** Plays the printer motion once the image has loaded. */
  isPrinting: boolean;
  onPrinted: () => void;
}

const MissingFile = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="max-w-64 items-center gap-2">
      <View className="mb-2 size-20 items-center justify-center rounded-full bg-control">
        <Icon name="image-off-outline" size={36} color="accent" />
      </View>
      <StateText
        title={t('viewer.missingTitle')}
        message={t('viewer.missingMessage')}
      />
    </View>
  );
};

export const ViewerPage = ({
  summary,
  maxSize,
  label,
  isCurrent,
  isPrinting,
  onPrinted,
}: Props): ReactElement => {
  const [imageStatus, setImageStatus] = useState<
    'loading' | 'loaded' | 'failed'
  >('loading');
  const { width, height } = computeContainedRect(summary, maxSize);
  const printingPhase = imageStatus === 'loaded' ? 'printing' : 'waiting';
  // A PNG has transparent corners, whose radius the summary does not hold.
  const hasOutline =
    summary.format === 'jpg' && imageStatus === 'loaded' && !isPrinting;

  return (
    <View aria-hidden={!isCurrent}>
      {imageStatus === 'failed' ? (
        <MissingFile />
      ) : (
        <PrinterMotion
          size={{ width, height }}
          phase={isPrinting ? printingPhase : 'done'}
          onPrinted={onPrinted}
        >
          <StripImage
            stripId={summary.id}
            filePath={summary.filePath}
            label={label}
            // Zooming needs every pixel.
            allowDownscaling={false}
            onLoad={() => setImageStatus('loaded')}
            onError={() => setImageStatus('failed')}
          />
        </PrinterMotion>
      )}
      {hasOutline && <StripOutline radius={0} />}
    </View>
  );
};
