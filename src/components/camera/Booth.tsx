import { useIsFocused } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pressShutter } from '@/actions/session/startSession';
import { stopSession } from '@/actions/session/stopSession';
import { Screen } from '@/components/Screen';
import { useVolumeKey } from '@/hooks/camera/useVolumeKey';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useServices } from '@/hooks/useServices';
import { isRetake } from '@/models/camera/session';
import { useCameraStore } from '@/stores/camera.store';
import { useSessionStore } from '@/stores/session.store';
import { useSheetStore } from '@/stores/sheet.store';

import { CameraTools } from './CameraTools';
import { CaptureFlash } from './CaptureFlash';
import { LayoutPicker } from './LayoutPicker';
import { SessionBar } from './SessionBar';
import { ShotSlots } from './ShotSlots';
import { ShutterBar } from './ShutterBar';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** Releases the volume keys, because iOS keeps the app active behind its photo picker. */
  isImporting: boolean;
  onImport: () => void;
  onCancel: () => void;
}

/** The viewfinder and its controls. Rotating changes only their direction, so the camera keeps running. */
export const Booth = ({
  isImporting,
  onImport,
  onCancel,
}: Props): ReactElement => {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const isAppActive = useAppStatus() === 'active';
  const isCameraRunning = useCameraStore(
    ({ status }) => status.type === 'running',
  );
  const hasSession = useSessionStore(({ session }) => session !== null);
  const isAdjustable = useSessionStore(
    ({ session }) =>
      session === null ||
      (isRetake(session) && session.phase.type === 'waiting'),
  );
  const cropRef = useRef<View>(null);

  useVolumeKey(
    isFocused && isAppActive && isCameraRunning && !isImporting,
    () => {
      if (useSheetStore.getState().openSheetCount === 0)
        void pressShutter(services);
    },
  );

  return (
    <Screen background="surface">
      <View
        className={`flex-1 ${isLandscape ? 'flex-row pt-2' : 'flex-col pt-0'}`}
        style={{ paddingBottom: Math.max(insets.bottom, isLandscape ? 8 : 0) }}
      >
        <View
          className={
            isLandscape ? 'h-auto w-[68px] px-0' : 'h-14 w-auto px-2.5'
          }
        >
          {hasSession ? (
            <SessionBar isAdjustable={isAdjustable} onCancel={onCancel} />
          ) : (
            <CameraTools />
          )}
        </View>
        <Viewfinder cropRef={cropRef} isAdjustable={isAdjustable} />
        <View
          className={
            isLandscape
              ? 'h-auto w-[92px] pl-2 pt-0'
              : 'h-[76px] w-auto pl-0 pt-2'
          }
        >
          {hasSession ? (
            <View className={`flex-1 ${isLandscape ? 'px-0' : 'px-4'}`}>
              <ShotSlots cropRef={cropRef} />
            </View>
          ) : (
            <LayoutPicker />
          )}
        </View>
        <ShutterBar
          hasSession={hasSession}
          isAdjustable={isAdjustable}
          onImport={onImport}
          onStop={() => void stopSession(services)}
        />
      </View>
      <CaptureFlash />
    </Screen>
  );
};
