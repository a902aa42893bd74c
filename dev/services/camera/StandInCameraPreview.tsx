import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type {
  CameraCapabilities,
  CameraPreviewProps,
} from '@/services/camera.service';

import { useDeviceStore } from '../../device/device.store';
import { SCENE_SIZES } from '../../scene/createSceneSvg';
import { getSceneUri, loadSceneImage } from '../../scene/loadSceneImage';
import { createCameraController } from './createCameraController';
import { type CameraView, drawPhoto } from './drawPhoto';
import { useWebcam } from './useWebcam';

const TORCH_BRIGHTNESS = 1.1;

/** A typical phone: only the back camera has a flash. */
const getCapabilities = (
  facing: CameraCapabilities['facing'],
): CameraCapabilities => ({
  facing,
  canSwitchFacing: true,
  aspectRatio: 4 / 3,
  maxZoom: 4,
  hasExposure: true,
  hasFocus: true,
  hasFlash: facing === 'back',
  hasTorch: facing === 'back',
  hasSystemShutterSound: false,
});

const getFrameStyle = (view: CameraView): CSSProperties => ({
  display: 'block',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
  transform: `scale(${view.isMirrored ? -view.zoom : view.zoom}, ${view.zoom})`,
  filter: `brightness(${view.brightness})`,
});

export const StandInCameraPreview = ({
  isActive,
  facing,
  mirrorFront,
  zoom,
  exposure,
  isTorchOn,
  onStatusChange,
}: CameraPreviewProps): ReactElement => {
  const { files } = useServices();
  const { cameraStatus, cameraSource, poseIndex } = useDeviceStore();
  const capabilities = useMemo(() => getCapabilities(facing), [facing]);

  const deviceStatus = isActive ? cameraStatus : 'starting';
  const webcam = useWebcam(
    deviceStatus === 'running' && cameraSource === 'webcam',
  );
  const videoRef = useRef<HTMLVideoElement>(null);
  const [playingWebcam, setPlayingWebcam] = useState<MediaStream | null>(null);
  const hasPicture = webcam === 'absent' || webcam === playingWebcam;
  const status = hasPicture ? deviceStatus : 'starting';

  const { width, height } = useWindowDimensions();
  const scene = {
    poseIndex,
    backdropIndex: facing === 'front' ? 0 : 1,
    orientation: width > height ? 'landscape' : 'portrait',
  } as const;
  const view: CameraView = {
    sensorSize: SCENE_SIZES[scene.orientation],
    zoom,
    isMirrored: mirrorFront && facing === 'front',
    brightness: 2 ** (exposure * 0.7) * (isTorchOn ? TORCH_BRIGHTNESS : 1),
  };

  const takePhoto = useEffectEvent(async (maxEdgePx: number) =>
    drawPhoto(
      videoRef.current ?? (await loadSceneImage(scene)),
      view,
      maxEdgePx,
    ),
  );
  const reportStatus = useEffectEvent(onStatusChange);

  useEffect(() => {
    if (status !== 'running') {
      reportStatus({ type: status });
      return;
    }
    const controller = createCameraController(files, capabilities, (edgePx) =>
      takePhoto(edgePx),
    );
    reportStatus({ type: status, controller });
  }, [status, capabilities, files]);

  useEffect(() => {
    if (videoRef.current && webcam instanceof MediaStream) {
      videoRef.current.srcObject = webcam;
    }
  }, [webcam]);

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
      {webcam instanceof MediaStream && (
        <video
          ref={videoRef}
          aria-hidden
          autoPlay
          muted
          playsInline
          style={getFrameStyle(view)}
          onPlaying={() => setPlayingWebcam(webcam)}
        />
      )}
      {webcam === 'absent' && status === 'running' && (
        <img alt="" src={getSceneUri(scene)} style={getFrameStyle(view)} />
      )}
    </div>
  );
};
