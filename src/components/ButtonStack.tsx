import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface Props {
  /** The first is the primary action, and the others secondary, unless they set a variant. */
  actions: readonly ButtonProps[];
}

export const ButtonStack = ({ actions }: Props): ReactElement => (
  <View className="gap-2.5 self-stretch">
    {actions.map((action, index) => (
      <Button
        key={action.label}
        variant={index === 0 ? 'primary' : 'secondary'}
        {...action}
      />
    ))}
  </View>
);
