import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/updateSettings';
import { useServices } from '@/hooks/useServices';
import { IMAGE_FORMATS } from '@/models/design';
import { useSettingsStore } from '@/stores/settings.store';

import { Card } from '../Card';
import { QualityRow } from '../QualityRow';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';

export const PhotoSettingsCard = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const exportScale = useSettingsStore((settings) => settings.exportScale);
  const selectedFormat = useSettingsStore((settings) => settings.format);
  return (
    <Card title={t('settings.photos')}>
      <QualityRow />
      <SwitchRow
        icon="arrow-expand-all"
        label={t('settings.doubleExport')}
        value={exportScale === 2}
        onChange={(isOn) =>
          updateSettings(services, { exportScale: isOn ? 2 : 1 })
        }
      />
      <Row isWrapping icon="file-image-outline" label={t('settings.format')}>
        <SegmentedControl
          label={t('settings.format')}
          options={IMAGE_FORMATS}
          getOptionLabel={(format) => format.toUpperCase()}
          value={selectedFormat}
          onChange={(format) => updateSettings(services, { format })}
        />
      </Row>
    </Card>
  );
};
