import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';

import type { Size } from '@/helpers/rect';
import { useElementSize } from '@/hooks/useElementSize';
import {
  computeBalancedRowWidth,
  computeFirstVisibleIndex,
  computeSlotSize,
  computeVisibleSlotCount,
} from '@/models/camera/slotSize';
import { LAYOUTS } from '@/models/layout';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';

import { ShotSlot } from './ShotSlot';

const GAP = 6;

interface Props {
  /** The viewfinder's crop outline. With it, each new cut animates from there into its slot. */
  cropRef?: RefObject<View | null>;
}

const SlotGrid = ({
  cropRef,
  areaSize,
}: Props & { areaSize: Size }): ReactElement | null => {
  const draft = useDraftStore((state) => state.draft);
  const currentIndex = useSessionStore(
    ({ session }) => session?.pendingShotIndexes[0],
  );
  if (!draft) return null;

  const { shots } = draft;
  const { cell } = LAYOUTS[draft.design.layoutId];
  const visibleCount = computeVisibleSlotCount(
    areaSize,
    cell,
    shots.length,
    GAP,
  );
  const firstIndex = computeFirstVisibleIndex(
    shots.length,
    visibleCount,
    currentIndex ?? shots.filter(Boolean).length,
  );
  const visibleShots = [...shots.entries()].slice(
    firstIndex,
    firstIndex + visibleCount,
  );
  const slotSize = computeSlotSize(areaSize, cell, visibleCount, GAP);
  const width = computeBalancedRowWidth(
    areaSize.width,
    slotSize.width,
    visibleCount,
    GAP,
  );
  return (
    <View
      className="flex-row flex-wrap justify-center"
      style={{ width, gap: GAP }}
    >
      {visibleShots.map(([index, shot]) => (
        <ShotSlot
          key={index}
          number={index + 1}
          draftId={draft.id}
          shot={shot}
          {...slotSize}
          isCurrent={index === currentIndex}
          cropRef={cropRef}
        />
      ))}
    </View>
  );
};

/** One slot for each shot of the draft, as large as the parent allows. If too many, those around the current shot. */
export const ShotSlots = ({ cropRef }: Props): ReactElement => {
  const [areaSize, handleLayout] = useElementSize();
  return (
    <View
      onLayout={handleLayout}
      className="flex-1 items-center justify-center"
    >
      {areaSize && <SlotGrid cropRef={cropRef} areaSize={areaSize} />}
    </View>
  );
};
