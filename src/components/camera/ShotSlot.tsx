import {
  memo,
  type ReactElement,
  type RefObject,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { CutThumbnail } from '@/components/CutThumbnail';
import { Icon } from '@/components/Icon';
import type { Rect, Size } from '@/helpers/rect';
import { getShotSource, type Shot } from '@/models/draft';

import { CUT_TRANSITION_DURATION_MS, CutTransition } from './CutTransition';

interface Props extends Size {
  number: number;
  draftId: string;
  /** Null until the shot is taken and written. */
  shot: Shot | null;
  isCurrent: boolean;
  /** The viewfinder's crop outline, where a new cut's transition starts. */
  cropRef?: RefObject<View | null>;
}

export const ShotSlot = memo(function ShotSlot({
  number,
  draftId,
  shot,
  isCurrent,
  cropRef,
  ...size
}: Props): ReactElement {
  const { t } = useTranslation();
  const slotRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const source = shot && getShotSource(draftId, shot);
  const path = source?.path;
  const [initialPath] = useState(path);
  const [transitionStartRect, setTransitionStartRect] = useState<Rect | null>(
    null,
  );

  useLayoutEffect(() => {
    if (!path || path === initialPath || isMotionReduced) return;
    cropRef?.current?.measureInWindow((cropX, cropY, width, height) =>
      slotRef.current?.measureInWindow((slotX, slotY) =>
        setTransitionStartRect({
          x: cropX - slotX,
          y: cropY - slotY,
          width,
          height,
        }),
      ),
    );
  }, [path, initialPath, isMotionReduced, cropRef]);

  useEffect(() => {
    if (!transitionStartRect) return undefined;
    const timer = setTimeout(
      () => setTransitionStartRect(null),
      CUT_TRANSITION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [transitionStartRect]);

  return (
    <View
      ref={slotRef}
      accessible
      role="img"
      aria-label={t(source ? 'session.takenSlot' : 'session.emptySlot', {
        number,
      })}
      className={`items-center justify-center rounded-lg bg-control ${transitionStartRect ? 'z-10' : 'z-0'}`}
      style={size}
    >
      <AppText
        size={size.width < 32 ? 'xs' : 'sm'}
        weight="bold"
        color={isCurrent ? 'accent' : 'muted'}
        allowFontScaling={false}
      >
        {number}
      </AppText>
      {source && (
        // Mounted during the transition, so that its image has loaded when that ends.
        <View
          className={`absolute inset-0 ${transitionStartRect ? 'opacity-0' : 'opacity-100'}`}
        >
          <CutThumbnail source={source} {...size} />
        </View>
      )}
      {isCurrent && (
        <View
          className={`absolute inset-0 items-center justify-center rounded-lg border-2 border-accent ${source ? 'bg-black/60' : 'bg-transparent'}`}
        >
          {source && (
            <Icon
              name="camera-retake"
              size={Math.min(22, size.width - 8)}
              color="accent"
            />
          )}
        </View>
      )}
      {source && transitionStartRect && (
        <CutTransition
          source={source}
          startRect={transitionStartRect}
          slotSize={size}
        />
      )}
    </View>
  );
});
