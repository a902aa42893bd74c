import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreviewedEdit } from '@/hooks/editor/usePreviewedEdit';
import { useElementSize } from '@/hooks/useElementSize';
import { type Draft, getDraftCellSources } from '@/models/draft';
import { useEditorStore } from '@/stores/editor.store';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { CropCanvas } from './CropCanvas';
import { StripCanvas } from './StripCanvas';

interface Props {
  draft: Draft;
}

/** The strip, or the cut that is being adjusted. */
export const EditorCanvas = ({ draft }: Props): ReactElement => {
  const { t } = useTranslation();
  const previewedDraft = usePreviewedEdit(draft);
  const tool = useEditorStore((state) => state.tool);
  const [size, handleLayout] = useElementSize();
  const [hasFailed, setHasFailed] = useState(false);
  const cutSource =
    tool?.name === 'cut' && getDraftCellSources(previewedDraft)[tool.cellIndex];

  return (
    <View onLayout={handleLayout} className="flex-1 overflow-hidden">
      {hasFailed && (
        <View className="flex-1 items-center justify-center gap-2 px-6">
          <Icon name="image-broken-variant" size={36} color="muted" />
          <AppText role="alert" weight="bold" className="text-center">
            {t('editor.failures.unreadableCut.title')}
          </AppText>
          <AppText size="sm" color="muted" className="pb-2 text-center">
            {t('editor.failures.unreadableCut.message')}
          </AppText>
          <Button
            isCompact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => setHasFailed(false)}
          />
        </View>
      )}
      {size && !hasFailed && (
        <StripCanvas
          design={previewedDraft.design}
          committedDesign={draft.design}
          // Each new crop decodes its photo, so the strip does not follow the zoom slider.
          sources={getDraftCellSources(draft)}
          exportScale={previewedDraft.exportOptions.scale}
          size={size}
          isInteractive={!cutSource}
          onError={() => setHasFailed(true)}
        />
      )}
      {size && !hasFailed && cutSource && (
        <CropCanvas
          key={tool.cellIndex}
          design={previewedDraft.design}
          source={cutSource}
          cellIndex={tool.cellIndex}
          size={size}
        />
      )}
    </View>
  );
};
