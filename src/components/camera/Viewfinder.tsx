import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/helpers/clamp';
import { useElementSize } from '@/hooks/useElementSize';
import { useIsSideways } from '@/hooks/useIsSideways';
import { useLighting } from '@/hooks/useLighting';
import { useMaxBrightness } from '@/hooks/useMaxBrightness';
import { useViewfinderLayoutId } from '@/hooks/useViewfinderLayoutId';
import { LAYOUTS } from '@/models/layout';
import {
  computeViewfinderGeometry,
  getPhotoProportions,
} from '@/models/viewfinderGeometry';
import { useCameraStore } from '@/stores/camera.store';
import { useSessionStore } from '@/stores/session.store';

import { CameraFeed } from './CameraFeed';
import { CameraStatusOverlay } from './CameraStatusOverlay';
import { CountdownRing } from './CountdownRing';
import { CropMask } from './CropMask';
import { LayoutOverlay } from './LayoutOverlay';
import { SessionPrompt } from './SessionPrompt';
import { ViewfinderSliders } from './ViewfinderSliders';

/** Assumed until the camera reports its own. */
const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_REGULAR_HEIGHT = 420;

interface Props {
  /** Receives the outline of what the cell keeps. */
  cropRef: Ref<View>;
  /** Shows the sliders. */
  isAdjustable: boolean;
}

export const Viewfinder = ({ cropRef, isAdjustable }: Props): ReactElement => {
  const [size, handleLayout] = useElementSize();
  const isSideways = useIsSideways();
  const layoutId = useViewfinderLayoutId();
  const hasSession = useSessionStore(({ session }) => session !== null);
  const aspectRatio = useCameraStore(
    ({ capabilities }) => capabilities?.aspectRatio ?? DEFAULT_ASPECT_RATIO,
  );
  const { usesScreenTorch } = useLighting();
  useMaxBrightness(usesScreenTorch);

  const photo = getPhotoProportions(aspectRatio, isSideways);
  const geometry =
    size && computeViewfinderGeometry(size, photo, LAYOUTS[layoutId].cell);
  const { width = 0, height = 0 } = size ?? {};
  const isCompact = height < MIN_REGULAR_HEIGHT;

  return (
    <View
      className={`flex-1 overflow-hidden rounded-lg ${usesScreenTorch ? 'bg-white p-6' : 'bg-black p-0'}`}
    >
      <View
        testID="viewfinder"
        onLayout={handleLayout}
        className="flex-1 overflow-hidden"
      >
        <CameraFeed previewRect={geometry?.previewRect ?? null} />
        <CameraStatusOverlay />
        {geometry && (
          <CropMask
            cropRect={geometry.cropRect}
            cropRef={cropRef}
            isLit={usesScreenTorch}
          />
        )}
        {!hasSession && (
          <LayoutOverlay layoutId={layoutId} isCompact={isCompact} />
        )}
        {/* Upright, the lens is above the middle. Sideways, the faces are there. */}
        <View
          className={`absolute inset-x-3 top-2 pointer-events-none ${isSideways ? 'items-start' : 'items-center'}`}
        >
          <CountdownRing
            diameter={clamp(Math.min(width, height) * 0.31, 96, 200)}
          />
        </View>
        <View style={styles.bottomOverlay}>
          <SessionPrompt isCompact={isCompact} />
          {isAdjustable && <ViewfinderSliders isCompact={isCompact} />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bottomOverlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
