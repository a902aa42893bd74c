import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Slider, type SliderProps } from './Slider';

interface Props extends SliderProps {
  icon: IconName;
}

export const SliderRow = ({ icon, ...sliderProps }: Props): ReactElement => (
  <View className="pt-3">
    <View aria-hidden className="-mb-1 flex-row items-center gap-3">
      <Icon name={icon} size={20} color="muted" />
      <AppText className="flex-1">{sliderProps.label}</AppText>
      <AppText color="muted">{sliderProps.valueText}</AppText>
    </View>
    <Slider {...sliderProps} />
  </View>
);
