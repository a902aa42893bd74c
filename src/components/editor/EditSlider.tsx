import type { ReactElement } from 'react';
import { View } from 'react-native';

import { previewEdit } from '@/actions/editor/changeEdit';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import type { EditChange } from '@/models/editor/edit';

import { AppText } from '../AppText';
import { Slider, type SliderProps } from '../Slider';

interface Props extends Omit<SliderProps, 'onChange' | 'onCommit'> {
  createChange: (value: number) => EditChange;
}

/** A one-line slider. The strip follows the drag, and the release is one undo step. */
export const EditSlider = ({
  createChange,
  ...sliderProps
}: Props): ReactElement => {
  const commitEdit = useCommitEdit();
  return (
    <View className="flex-row items-center gap-2 px-4">
      <AppText aria-hidden size="sm" className="min-w-20">
        {sliderProps.label}
      </AppText>
      <View className="flex-1">
        <Slider
          {...sliderProps}
          onChange={(value) => previewEdit(createChange(value))}
          onCommit={(value) => commitEdit(createChange(value))}
        />
      </View>
      <AppText
        aria-hidden
        size="sm"
        color="muted"
        className="min-w-10 text-right"
      >
        {sliderProps.valueText}
      </AppText>
    </View>
  );
};
