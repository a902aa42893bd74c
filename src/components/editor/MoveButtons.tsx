import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Point } from '@/helpers/rect';

import { IconButton } from '../IconButton';

const DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'right', x: 1, y: 0 },
] as const;

interface Props {
  /** `direction` is a unit vector, with y pointing down. */
  onMove: (direction: Point) => void;
}

/** Four arrows, the alternative to dragging. */
export const MoveButtons = ({ onMove }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      {DIRECTIONS.map(({ name, ...direction }) => (
        <IconButton
          key={name}
          icon={`arrow-${name}`}
          label={t(`editor.move.${name}`)}
          onPress={() => onMove(direction)}
        />
      ))}
    </>
  );
};
