import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface Props {
  illustration: IconName;
  title: string;
  message: string;
  onRetry: () => void;
}

/** Fills the screen below its header with a failure and a Retry button. */
export const ErrorState = ({
  onRetry,
  ...contentProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...contentProps}
      actions={[
        { label: t('common.retry'), icon: 'refresh', onPress: onRetry },
      ]}
    />
  );
};
