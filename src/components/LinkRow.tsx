import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'label' | 'icon' | 'description'> {
  valueText?: string;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export const LinkRow = ({
  valueText,
  onPress,
  ...rowProps
}: Props): ReactElement => (
  <PressableScale pressedScale={0.99} onPress={onPress}>
    <Row {...rowProps}>
      {valueText !== undefined && (
        <AppText size="sm" color="muted" className="max-w-[45%] text-right">
          {valueText}
        </AppText>
      )}
      <Icon name="chevron-right" size={20} color="muted" />
    </Row>
  </PressableScale>
);
