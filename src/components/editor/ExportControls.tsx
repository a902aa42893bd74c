import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { scaleSize } from '@/helpers/scaleSize';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { EXPORT_SCALES, IMAGE_FORMATS } from '@/models/design';
import { type Edit, setDesign, setExportOptions } from '@/models/editor/edit';
import { computeStripGeometry } from '@/models/stripGeometry';

import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';

interface Props {
  edit: Edit;
}

export const ExportControls = ({ edit }: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const { design, exportOptions } = edit;
  const { width, height } = scaleSize(
    computeStripGeometry(design),
    exportOptions.scale,
  );

  return (
    <View className="px-4">
      <Row
        label={t('editor.layout.scale')}
        description={t('editor.layout.pixelSize', { width, height })}
      >
        <SegmentedControl
          isStretched
          label={t('editor.layout.scale')}
          options={EXPORT_SCALES}
          getOptionLabel={(scale) => t('editor.layout.scaleValue', { scale })}
          value={exportOptions.scale}
          onChange={(scale) => commitEdit(setExportOptions({ scale }))}
          className="w-32"
        />
      </Row>
      <Row label={t('editor.layout.format')}>
        <SegmentedControl
          isStretched
          label={t('editor.layout.format')}
          options={IMAGE_FORMATS}
          getOptionLabel={(format) => format.toUpperCase()}
          value={exportOptions.format}
          onChange={(format) => commitEdit(setExportOptions({ format }))}
          className="w-32"
        />
      </Row>
      <SwitchRow
        label={t('editor.layout.watermark')}
        value={design.watermark}
        onChange={(watermark) => commitEdit(setDesign({ watermark }))}
      />
    </View>
  );
};
