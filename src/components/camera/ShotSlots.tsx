import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';

import { useElementSize } from '@/hooks/useElementSize';
import { DEFAULT_CROP } from '@/models/crop';
import { getShotPath } from '@/models/draft';
import { LAYOUTS } from '@/models/layout';
import { computeSlotSize } from '@/models/slotSize';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';

import { ShotSlot } from './ShotSlot';

const GAP = 6;

interface Props {
  /** The viewfinder's crop outline. With it, each new cut flies from there into its slot. */
  cropRef?: RefObject<View | null>;
}

/** One slot for each shot of the draft, as large as the panel allows. */
export const ShotSlots = ({ cropRef }: Props): ReactElement | null => {
  const [areaSize, handleLayout] = useElementSize();
  const draft = useDraftStore((state) => state.draft);
  const currentIndex = useSessionStore(
    ({ session }) => session?.pendingShotIndexes[0],
  );
  if (!draft) return null;

  const { cell } = LAYOUTS[draft.design.layoutId];
  const slotSize =
    areaSize && computeSlotSize(areaSize, cell, draft.shots.length, GAP);
  return (
    <View
      onLayout={handleLayout}
      className="flex-1 flex-row flex-wrap content-center justify-center"
      style={{ gap: GAP }}
    >
      {slotSize &&
        draft.shots.map((shot, index) => (
          <ShotSlot
            key={index}
            number={index + 1}
            source={
              shot && {
                path: getShotPath(draft.id, shot.filePath),
                width: shot.width,
                height: shot.height,
                crop: DEFAULT_CROP,
              }
            }
            size={slotSize}
            isCurrent={index === currentIndex}
            cropRef={cropRef}
          />
        ))}
    </View>
  );
};
