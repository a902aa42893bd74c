import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreviewedEdit } from '@/hooks/editor/usePreviewedEdit';
import { MAX_SPACING } from '@/models/design';
import { type Edit, setDesign } from '@/models/editor/edit';
import { computeStripGeometry } from '@/models/stripGeometry';

import { EditSlider } from './EditSlider';

const SPACING_NAMES = ['margin', 'gap', 'radius'] as const;

interface Props {
  edit: Edit;
}

export const SpacingControls = ({ edit }: Props): ReactElement => {
  const { t } = useTranslation();
  const { design } = usePreviewedEdit(edit);
  // A sprocket frame draws a least margin, so its slider starts there.
  const { margin: minMargin, cellRects } = computeStripGeometry({
    ...design,
    margin: 0,
  });
  const hasGap = cellRects.length > 1;

  return (
    <View>
      {SPACING_NAMES.filter((name) => name !== 'gap' || hasGap).map((name) => {
        const min = name === 'margin' ? minMargin : 0;
        const value = Math.max(design[name], min);
        return (
          <EditSlider
            key={name}
            label={t(`editor.layout.${name}`)}
            value={value}
            valueText={String(value)}
            min={min}
            max={MAX_SPACING[name]}
            step={1}
            createChange={(next) => setDesign({ [name]: Math.round(next) })}
          />
        );
      })}
    </View>
  );
};
