import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Draft } from '@/models/draft';
import { getCutCount } from '@/models/layout';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import type { ShotAction } from './ShotTile';

interface Props {
  draft: Draft;
  action: ShotAction;
  onActionChange: (action: ShotAction) => void;
}

/** With extra shots a tap picks, so reshooting gets a toggle of its own. */
export const PickingHint = ({
  draft,
  action,
  onActionChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isReshooting = action === 'reshoot';
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-3">
      <View className="flex-1">
        <AppText aria-live="polite" weight="bold">
          {t('review.pickedCount', {
            picked: draft.cells.length,
            total: getCutCount(draft.design.layoutId),
          })}
        </AppText>
        <AppText size="xs" color="muted">
          {t(isReshooting ? 'review.reshootHint' : 'review.pickHint')}
        </AppText>
      </View>
      <Chip
        role="checkbox"
        icon="camera-outline"
        label={t('review.reshoot')}
        isSelected={isReshooting}
        onPress={() => onActionChange(isReshooting ? 'pick' : 'reshoot')}
      />
    </View>
  );
};
