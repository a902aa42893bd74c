import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { getCompatibleLayoutIds, setDesign } from '@/models/editor/edit';
import type { LayoutId } from '@/models/layout';
import { openTool } from '@/stores/editor.store';

import { Button } from '../Button';
import { LayoutDiagram } from '../LayoutDiagram';
import { OptionList } from './OptionList';
import { OptionTile } from './OptionTile';

const DIAGRAM_SIZE = 40;

interface Props {
  selectedLayoutId: LayoutId;
}

export const CutControls = ({ selectedLayoutId }: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  return (
    <View className="gap-3">
      <OptionList label={t('editor.tabs.layout')}>
        {getCompatibleLayoutIds(selectedLayoutId).map((layoutId) => (
          <OptionTile
            key={layoutId}
            label={t(`layouts.${layoutId}`)}
            isSelected={layoutId === selectedLayoutId}
            onPress={() => commitEdit(setDesign({ layoutId }))}
          >
            <LayoutDiagram
              layoutId={layoutId}
              maxWidth={DIAGRAM_SIZE}
              maxHeight={DIAGRAM_SIZE}
              frameColor={layoutId === selectedLayoutId ? 'accent' : 'muted'}
              cellColor="control"
            />
          </OptionTile>
        ))}
      </OptionList>
      <Button
        isCompact
        variant="secondary"
        icon="crop"
        label={t('editor.cut.adjustCuts')}
        onPress={() => openTool({ name: 'cut', cellIndex: 0 })}
        className="mx-4"
      />
    </View>
  );
};
