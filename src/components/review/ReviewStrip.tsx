import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { computeContainedRect } from '@/helpers/rect';
import { useElementSize } from '@/hooks/useElementSize';
import { type Draft, getDraftCellSources } from '@/models/draft';
import { computeStripGeometry } from '@/models/stripGeometry';
import { showToast } from '@/stores/toast.store';

import { StripPreview } from '../StripPreview';

interface Props {
  draft: Draft;
  onPressShot: (shotIndex: number) => void;
}

/** The strip so far. Tapping one of its photos does the same as tapping that photo in the row. */
export const ReviewStrip = ({ draft, onPressShot }: Props): ReactElement => {
  const { t } = useTranslation();
  const [boxSize, handleLayout] = useElementSize();
  const geometry = computeStripGeometry(draft.design);
  const stripRect = boxSize && computeContainedRect(geometry, boxSize);
  const scale = (stripRect?.width ?? 0) / geometry.width;

  return (
    <View onLayout={handleLayout} className="mx-4 mb-4 mt-1 flex-1">
      {stripRect && (
        <View
          accessible
          role="img"
          aria-label={t('review.preview')}
          className="absolute"
          style={{ left: stripRect.x, top: stripRect.y }}
        >
          <StripPreview
            design={draft.design}
            sources={getDraftCellSources(draft)}
            width={stripRect.width}
            height={stripRect.height}
            onError={() => showToast('error', t('review.previewFailed'))}
          />
          {geometry.cellRects.map(({ x, y, width, height }, cellIndex) => {
            const cell = draft.cells[cellIndex];
            return (
              cell && (
                <Pressable
                  key={cellIndex}
                  aria-hidden
                  tabIndex={-1}
                  onPress={() => onPressShot(cell.shotIndex)}
                  className="absolute active:bg-black/25"
                  style={{
                    left: x * scale,
                    top: y * scale,
                    width: width * scale,
                    height: height * scale,
                  }}
                />
              )
            );
          })}
        </View>
      )}
    </View>
  );
};
