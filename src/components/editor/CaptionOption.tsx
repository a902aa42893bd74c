import type { ReactElement, ReactNode } from 'react';

import { PressableScale } from '../PressableScale';

interface Props {
  /** Replaces the visible text for screen readers. */
  label?: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One choice of the caption's font or position. */
export const CaptionOption = ({
  label,
  isSelected,
  onPress,
  children,
}: Props): ReactElement => (
  <PressableScale
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    onPress={onPress}
    className={`min-h-12 flex-1 items-center justify-center rounded-tile px-1 py-1 ${isSelected ? 'bg-accentSurface' : 'bg-control'}`}
  >
    {children}
  </PressableScale>
);
