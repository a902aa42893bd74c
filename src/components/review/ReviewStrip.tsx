import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { computeContainedRect } from '@/helpers/rect';
import { useElementSize } from '@/hooks/useElementSize';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { type Draft, getDraftCellSources } from '@/models/draft';
import { computeStripGeometry } from '@/models/stripGeometry';
import { showToast } from '@/stores/toast.store';

import { getRectStyle } from '../getRectStyle';
import { StripOutline } from '../StripOutline';
import { StripPreview } from '../StripPreview';
import { EmptyCellNumber } from './EmptyCellNumber';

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
  const isLandscape = useIsLandscape();
  const scale = (stripRect?.width ?? 0) / geometry.width;

  return (
    <View
      onLayout={handleLayout}
      className={`mx-4 flex-1 ${isLandscape ? 'mb-0 mt-0' : 'mb-4 mt-1'}`}
    >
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
            exportScale={draft.exportOptions.scale}
            width={stripRect.width}
            height={stripRect.height}
            onError={() => showToast('error', t('review.previewFailed'))}
          />
          <StripOutline radius={draft.design.radius * scale} />
          {geometry.cellRects.map((cellRect, cellIndex) => {
            const cell = draft.cells[cellIndex];
            return (
              <View
                key={cellIndex}
                aria-hidden
                className="items-center justify-center"
                style={getRectStyle(cellRect, scale)}
              >
                {cell ? (
                  <Pressable
                    tabIndex={-1}
                    onPress={() => onPressShot(cell.shotIndex)}
                    className="size-full active:bg-black/25"
                  />
                ) : (
                  <EmptyCellNumber
                    number={cellIndex + 1}
                    isNext={cellIndex === draft.cells.length}
                  />
                )}
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
};
