import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { StripGrid } from '@/components/library/StripGrid';
import { toggleSetItem } from '@/helpers/toggleSetItem';
import type { StripSummary } from '@/models/stripSummary';

interface Props {
  summaries: readonly StripSummary[];
  initialIds: readonly string[];
  /** Receives the ids in the order in which they were picked. */
  onDone: (stripIds: string[]) => void;
  onClose: () => void;
}

export const StripPicker = ({
  summaries,
  initialIds,
  onDone,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));

  const toggleStrip = useCallback(
    (stripId: string) => setSelectedIds((ids) => toggleSetItem(ids, stripId)),
    [],
  );

  return (
    <>
      <Header
        title={
          selectedIds.size > 0
            ? t('library.selectedCount', { count: selectedIds.size })
            : t('print.chooseStrips')
        }
        leading="close"
        onLeadingPress={onClose}
      >
        <Button
          isCompact
          label={t('common.done')}
          onPress={() => onDone([...selectedIds])}
        />
      </Header>
      <StripGrid
        summaries={summaries}
        selectedIds={selectedIds}
        onPressStrip={toggleStrip}
        bottomPadding={insets.bottom + 16}
      />
    </>
  );
};
