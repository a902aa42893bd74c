import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ColorPicker, {
  BrightnessSlider,
  HueSlider,
  SaturationSlider,
} from 'reanimated-color-picker';

import { radii } from '@/theme/tokens';

const TRACK_STYLE = { borderRadius: radii.tile };

interface Props {
  /** `#RRGGBB`. It must not follow `onChange`, or the thumbs would lag behind the finger. */
  value: string;
  onChange: (color: string) => void;
  onCommit: (color: string) => void;
}

export const ColorSliders = ({
  value,
  onChange,
  onCommit,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ColorPicker
      value={value}
      boundedThumb
      sliderThickness={44}
      thumbSize={32}
      thumbShape="circle"
      // The library announces colours in English only.
      enableColorAnnouncements={false}
      onChangeJS={({ hex }) => onChange(hex)}
      onCompleteJS={({ hex }) => onCommit(hex)}
      style={{ flex: 1, gap: 6 }}
    >
      <HueSlider
        accessibilityLabel={t('editor.customFrame.hue')}
        style={TRACK_STYLE}
      />
      <SaturationSlider
        accessibilityLabel={t('editor.customFrame.saturation')}
        style={TRACK_STYLE}
      />
      <BrightnessSlider
        accessibilityLabel={t('editor.customFrame.brightness')}
        style={TRACK_STYLE}
      />
    </ColorPicker>
  );
};
