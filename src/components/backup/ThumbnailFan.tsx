import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StripImage } from '@/components/library/StripImage';
import { computeContainedRect } from '@/helpers/rect';
import type { StripSummary } from '@/models/stripSummary';

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_BOUNDS = { width: 80, height: 132 };
const ROTATION_STEP_DEGREES = 9;

interface Props {
  summaries: readonly StripSummary[];
}

/** The first few strips, fanned out like prints in a hand. Decorative. */
export const ThumbnailFan = ({ summaries }: Props): ReactElement => {
  const shownSummaries = summaries.slice(0, MAX_THUMBNAIL_COUNT);
  const centerIndex = (shownSummaries.length - 1) / 2;
  return (
    <View aria-hidden className="h-36 flex-row items-center justify-center">
      {shownSummaries.map(({ id, thumbnail }, index) => {
        const { width, height } = computeContainedRect(
          thumbnail,
          THUMBNAIL_BOUNDS,
        );
        const offset = index - centerIndex;
        return (
          <View
            key={id}
            className="-mx-0.5 overflow-hidden rounded border-2 border-surface bg-control"
            style={{
              width: width + 4,
              height: height + 4,
              zIndex: offset === 0 ? 1 : 0,
              transform: [
                { translateY: Math.abs(offset) * 6 },
                { rotate: `${offset * ROTATION_STEP_DEGREES}deg` },
              ],
            }}
          >
            <StripImage
              stripId={id}
              filePath={thumbnail.filePath}
              fallback={<View />}
            />
          </View>
        );
      })}
    </View>
  );
};
