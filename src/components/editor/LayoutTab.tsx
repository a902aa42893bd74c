import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Edit } from '@/models/editor/edit';

import { SegmentedControl } from '../SegmentedControl';
import { CutControls } from './CutControls';
import { ExportControls } from './ExportControls';
import { SpacingControls } from './SpacingControls';

const SECTIONS = ['spacing', 'cuts', 'export'] as const;

interface Props {
  edit: Edit;
}

export const LayoutTab = ({ edit }: Props): ReactElement => {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('spacing');
  return (
    <>
      <View className="px-3.5">
        <SegmentedControl
          isStretched
          label={t('editor.layout.sectionsLabel')}
          options={SECTIONS}
          getOptionLabel={(name) => t(`editor.layout.sections.${name}`)}
          value={section}
          onChange={setSection}
        />
      </View>
      {/* The sections share one height, so that the control above stays under the finger. */}
      <View className="min-h-[148px] justify-center">
        {section === 'spacing' && <SpacingControls edit={edit} />}
        {section === 'cuts' && (
          <CutControls selectedLayoutId={edit.design.layoutId} />
        )}
        {section === 'export' && <ExportControls edit={edit} />}
      </View>
    </>
  );
};
