import type { ReactElement } from 'react';

import type { ButtonProps } from './Button';
import { ButtonStack } from './ButtonStack';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetSurface';

interface Props extends SheetProps {
  actions: readonly ButtonProps[];
}

/** A question with a button for each answer. `children` go above the buttons. */
export const ConfirmSheet = ({
  actions,
  children,
  ...sheetProps
}: Props): ReactElement => (
  <Sheet {...sheetProps}>
    {children}
    <ButtonStack actions={actions} />
  </Sheet>
);
