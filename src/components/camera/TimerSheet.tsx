import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateSettings } from '@/actions/updateSettings';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { QualityRow } from '@/components/QualityRow';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { TimerSliders } from '@/components/TimerSliders';
import { useServices } from '@/hooks/useServices';
import { EXTRA_SHOT_COUNTS } from '@/models/settings';
import { useSettingsStore } from '@/stores/settings.store';

interface Props {
  isOpen: boolean;
  onClose: () => void;
}

export const TimerSheet = ({ isOpen, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const extraShotCount = useSettingsStore(
    (settings) => settings.extraShotCount,
  );
  const poseIdeas = useSettingsStore((settings) => settings.poseIdeas);

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('camera.options.title')}
      actions={[{ label: t('common.done'), onPress: onClose }]}
    >
      <View className="-mt-3 mb-4 gap-1 px-1">
        <TimerSliders />
        <Row
          isWrapping
          icon="camera-plus-outline"
          label={t('camera.options.extraShots')}
          description={t('camera.options.extraShotsDescription')}
        >
          <SegmentedControl
            label={t('camera.options.extraShots')}
            options={EXTRA_SHOT_COUNTS}
            getOptionLabel={(value) =>
              value === 0
                ? t('common.off')
                : t('camera.options.extraShotCount', { value })
            }
            value={extraShotCount}
            onChange={(count) =>
              void updateSettings(services, { extraShotCount: count })
            }
          />
        </Row>
        <SwitchRow
          icon="human-greeting-variant"
          label={t('camera.options.poseIdeas')}
          description={t('camera.options.poseIdeasDescription')}
          value={poseIdeas}
          onChange={(isOn) =>
            void updateSettings(services, { poseIdeas: isOn })
          }
        />
        <QualityRow />
      </View>
    </ConfirmSheet>
  );
};
