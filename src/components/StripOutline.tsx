import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  /** The strip's corner radius on screen, in points. */
  radius: number;
}

/** Surrounds its parent, to show where a dark frame ends on the dark screen. */
export const StripOutline = ({ radius }: Props): ReactElement => (
  <View
    className="absolute -inset-px border border-white/20"
    style={{ borderRadius: radius + 1 }}
  />
);
