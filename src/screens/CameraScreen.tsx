import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { discardSession } from '@/actions/session/stopSession';
import { Booth } from '@/components/camera/Booth';
import {
  type BlockedReason,
  CameraBlockedState,
} from '@/components/camera/CameraBlockedState';
import { LowStorageSheet } from '@/components/camera/LowStorageSheet';
import { ResumeSheet } from '@/components/camera/ResumeSheet';
import { useImportPhotos } from '@/components/review/useImportPhotos';
import { useSessionLifecycle } from '@/hooks/camera/useSessionLifecycle';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useServices } from '@/hooks/useServices';
import { isRetake } from '@/models/camera/session';
import { useCameraStore } from '@/stores/camera.store';
import { endSession, useSessionStore } from '@/stores/session.store';

export const CameraScreen = (): ReactElement => {
  const services = useServices();
  const { usePermission } = services.camera;
  const permission = usePermission();
  const { startImport, isImporting, importSheets } = useImportPhotos();
  const hasSession = useSessionStore(({ session }) => session !== null);
  const cameraFault = useCameraStore(({ status: { type } }) =>
    type === 'unavailable' || type === 'failed' ? type : null,
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const blockedReason: BlockedReason | null =
    permission.status === 'granted' ? cameraFault : permission.status;

  const handleCancel = (): void => {
    if (isRetake(useSessionStore.getState().session)) {
      endSession();
      router.push('/review');
    } else {
      void discardSession(services);
    }
  };

  useSessionLifecycle();
  useBackGuard(hasSession, handleCancel);

  return (
    <>
      {permission.status === 'granted' && (
        // It stays mounted behind a fault, so that the camera can report its recovery.
        <View
          key={attemptCount}
          style={{ flex: 1, display: cameraFault ? 'none' : 'flex' }}
        >
          <Booth
            isImporting={isImporting}
            onImport={startImport}
            onCancel={handleCancel}
          />
        </View>
      )}
      {blockedReason && (
        <CameraBlockedState
          reason={blockedReason}
          onRequestPermission={() => void permission.requestPermission()}
          onRetry={() => setAttemptCount(attemptCount + 1)}
          onImport={startImport}
          onCancel={handleCancel}
        />
      )}
      <ResumeSheet onCancelRetake={handleCancel} />
      <LowStorageSheet />
      {importSheets}
    </>
  );
};
