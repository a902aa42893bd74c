import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/updateSettings';
import { useServices } from '@/hooks/useServices';
import { QUALITY_PRESETS } from '@/models/settings';
import { useSettingsStore } from '@/stores/settings.store';

import { Row } from './Row';
import { SegmentedControl } from './SegmentedControl';

export const QualityRow = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const quality = useSettingsStore((settings) => settings.quality);
  return (
    <Row isWrapping icon="image-outline" label={t('quality.label')}>
      <SegmentedControl
        label={t('quality.label')}
        options={QUALITY_PRESETS}
        getOptionLabel={(preset) => t(`quality.${preset}`)}
        value={quality}
        onChange={(preset) =>
          void updateSettings(services, { quality: preset })
        }
      />
    </Row>
  );
};
