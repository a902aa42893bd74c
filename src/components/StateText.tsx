import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface Props {
  title: string;
  message: string;
}

/** The centred heading and explanation of a state inside a screen. `EmptyState` fills a whole one. */
export const StateText = ({ title, message }: Props): ReactElement => (
  <>
    <AppText
      role="heading"
      size="lg"
      weight="extrabold"
      className="text-center"
    >
      {title}
    </AppText>
    <AppText color="muted" className="text-center">
      {message}
    </AppText>
  </>
);
