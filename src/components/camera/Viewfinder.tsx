import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { clamp } from '@/helpers/clamp';
import { useLighting } from '@/hooks/camera/useLighting';
import { useMaxBrightness } from '@/hooks/camera/useMaxBrightness';
import { useViewfinderLayoutId } from '@/hooks/camera/useViewfinderLayoutId';
import { useElementSize } from '@/hooks/useElementSize';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import {
  computeViewfinderGeometry,
  DEFAULT_ASPECT_RATIO,
  getPhotoProportions,
} from '@/models/camera/viewfinderGeometry';
import { LAYOUTS } from '@/models/layout';
import { useCameraStore } from '@/stores/camera.store';
import { useSessionStore } from '@/stores/session.store';

import { CameraFeed } from './CameraFeed';
import { CameraStatusOverlay } from './CameraStatusOverlay';
import { CountdownRing } from './CountdownRing';
import { LayoutOverlay } from './LayoutOverlay';
import { PoseIdea } from './PoseIdea';
import { ViewfinderOutline } from './ViewfinderOutline';
import { ViewfinderSliders } from './ViewfinderSliders';
import { WaitingHint } from './WaitingHint';

const MIN_REGULAR_HEIGHT = 420;

interface Props {
  /** Receives the outline of what the cell keeps. */
  cropRef: Ref<View>;
  /** Shows the sliders. */
  isAdjustable: boolean;
}

export const Viewfinder = ({ cropRef, isAdjustable }: Props): ReactElement => {
  const [areaSize, handleLayout] = useElementSize();
  const isLandscape = useIsLandscape();
  const layoutId = useViewfinderLayoutId();
  const hasSession = useSessionStore(({ session }) => session !== null);
  const aspectRatio = useCameraStore(
    ({ capabilities }) => capabilities?.aspectRatio ?? DEFAULT_ASPECT_RATIO,
  );
  const { usesScreenTorch } = useLighting();
  useMaxBrightness(usesScreenTorch);

  const photo = getPhotoProportions(aspectRatio, isLandscape);
  const geometry =
    areaSize &&
    computeViewfinderGeometry(areaSize, photo, LAYOUTS[layoutId].cell);
  const { width = 0, height = 0 } = areaSize ?? {};
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const ringDiameter = clamp(Math.min(width, height) * 0.31, 96, 200);

  return (
    <View
      className={`flex-1 rounded-lg ${usesScreenTorch ? 'bg-white p-6' : 'bg-transparent p-0'}`}
    >
      <View onLayout={handleLayout} className="flex-1 justify-center">
        <View
          className={`flex-1 overflow-hidden ${usesScreenTorch ? 'rounded-none bg-white' : 'rounded-lg bg-black'}`}
          style={{ maxHeight: geometry?.height }}
        >
          <CameraFeed previewRect={geometry?.previewRect ?? null} />

          {geometry && (
            <ViewfinderOutline
              size={{ width, height: geometry.height }}
              cropRect={geometry.cropRect}
              cropRef={cropRef}
              isScreenTorchOn={usesScreenTorch}
            />
          )}
          <CameraStatusOverlay />
          {!hasSession && (
            <LayoutOverlay layoutId={layoutId} isCompact={isCompact} />
          )}
          {/* In portrait, the lens is above the middle. In landscape, the faces are there. */}
          <View
            className={`absolute inset-x-3 top-2 pointer-events-none ${isLandscape ? 'items-start' : 'items-center'}`}
          >
            <CountdownRing diameter={ringDiameter} />
            <WaitingHint />
          </View>
          <View className="absolute inset-x-0 bottom-0">
            <PoseIdea fontSize={Math.round(ringDiameter * 0.27)} />
            {isAdjustable && <ViewfinderSliders isCompact={isCompact} />}
          </View>
        </View>
      </View>
    </View>
  );
};
