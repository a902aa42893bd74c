import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { redoEdit, undoEdit } from '@/actions/editor/changeEdit';
import { useServices } from '@/hooks/useServices';
import { useEditorStore } from '@/stores/editor.store';

import { Button } from '../Button';
import { Header } from '../Header';
import { IconButton } from '../IconButton';

interface Props {
  onBack: () => void;
  onSave: () => void;
}

export const EditorHeader = ({ onBack, onSave }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const { past, future } = useEditorStore((state) => state.history);
  return (
    <Header onLeadingPress={onBack}>
      <IconButton
        icon="undo"
        label={t('editor.undo')}
        disabled={past.length === 0}
        onPress={() => void undoEdit(services)}
      />
      <IconButton
        icon="redo"
        label={t('editor.redo')}
        disabled={future.length === 0}
        onPress={() => void redoEdit(services)}
      />
      <Button
        isCompact
        label={t('common.save')}
        onPress={onSave}
        className="min-w-20 shrink"
      />
    </Header>
  );
};
