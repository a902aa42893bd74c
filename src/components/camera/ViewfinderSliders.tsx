import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Slider, type SliderProps } from '@/components/Slider';
import { setExposure, setZoom, useCameraStore } from '@/stores/camera.store';

const STEP = 0.1;

const SCRIM_COLORS = ['#00000000', '#00000099', '#000000B3'] as const;
const SCRIM_LOCATIONS = [0, 0.45, 1] as const;

interface OverlaySliderProps extends Omit<SliderProps, 'step'> {
  icon: IconName;
  isCompact: boolean;
}

const OverlaySlider = ({
  icon,
  isCompact,
  ...sliderProps
}: OverlaySliderProps): ReactElement => (
  <View
    className={`flex-row items-center gap-1.5 ${isCompact ? 'flex-1' : 'flex-none'}`}
  >
    <Icon name={icon} size={18} color="white" />
    <View className="flex-1">
      <Slider step={STEP} trackColor="muted" {...sliderProps} />
    </View>
    <AppText
      aria-hidden
      size="xs"
      weight="bold"
      color="white"
      className="min-w-8 text-right"
    >
      {sliderProps.valueText}
    </AppText>
  </View>
);

interface Props {
  /** Puts the sliders side by side, so that they cover less of a short viewfinder. */
  isCompact: boolean;
}

const ZoomSlider = ({
  isCompact,
  maxZoom,
}: Props & { maxZoom: number }): ReactElement => {
  const { t } = useTranslation();
  const zoom = useCameraStore((state) => state.zoom);
  return (
    <OverlaySlider
      icon="magnify"
      isCompact={isCompact}
      label={t('camera.zoom')}
      value={zoom}
      valueText={t('camera.zoomValue', { value: zoom })}
      min={1}
      max={maxZoom}
      onChange={setZoom}
    />
  );
};

const ExposureSlider = ({ isCompact }: Props): ReactElement => {
  const { t } = useTranslation();
  const exposure = useCameraStore((state) => state.exposure);
  const valueKey =
    exposure > 0 ? 'camera.exposureValuePositive' : 'camera.exposureValue';
  return (
    <OverlaySlider
      icon="white-balance-sunny"
      isCompact={isCompact}
      label={t('camera.exposure')}
      value={exposure}
      valueText={t(valueKey, { value: exposure })}
      min={-1}
      max={1}
      onChange={setExposure}
    />
  );
};

export const ViewfinderSliders = ({
  isCompact,
}: Props): ReactElement | null => {
  const status = useCameraStore((state) => state.status);
  if (status.type !== 'running') return null;
  const { maxZoom, hasExposure } = status.controller.capabilities;
  if (maxZoom === 1 && !hasExposure) return null;

  return (
    <View className="items-center px-3 pb-1 pt-5">
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View
        className={`w-full max-w-content gap-x-4 ${isCompact ? 'flex-row' : 'flex-col'}`}
      >
        {maxZoom > 1 && <ZoomSlider isCompact={isCompact} maxZoom={maxZoom} />}
        {hasExposure && <ExposureSlider isCompact={isCompact} />}
      </View>
    </View>
  );
};
