import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  message?: string;
  /** From 0 to 1. */
  fraction: number;
  /** Adds a Cancel button. A stray tap on the backdrop never cancels the work. */
  onCancel?: () => void;
}

export const ProgressSheet = ({
  fraction,
  onCancel,
  ...sheetProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <View className="gap-6 py-2">
        <ProgressBar label={sheetProps.title} fraction={fraction} />
        {onCancel && (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
      </View>
    </Sheet>
  );
};
