import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveFlow } from '@/hooks/editor/useSaveFlow';

import { ConfirmSheet } from '../ConfirmSheet';

interface Props {
  saveFlow: SaveFlow;
}

export const SaveSheets = ({ saveFlow }: Props): ReactElement => {
  const { t } = useTranslation();
  const { state, saveDraft, retrySave, cancelSave } = saveFlow;
  const failure = state.status === 'failed' ? state.failure : 'unknown';
  return (
    <>
      <ConfirmSheet
        isOpen={state.status === 'choosingMode'}
        onClose={cancelSave}
        title={t('editor.save.choiceTitle')}
        message={t('editor.save.choiceMessage')}
        actions={[
          {
            label: t('editor.save.overwrite'),
            icon: 'content-save-outline',
            onPress: () => saveDraft('overwrite'),
          },
          {
            label: t('editor.save.copy'),
            icon: 'content-copy',
            onPress: () => saveDraft('copy'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={state.status === 'failed'}
        onClose={cancelSave}
        title={t(`editor.failures.${failure}.title`)}
        message={t(`editor.failures.${failure}.message`)}
        actions={[
          { label: t('common.retry'), icon: 'refresh', onPress: retrySave },
          { label: t('editor.keepEditing'), onPress: cancelSave },
        ]}
      />
    </>
  );
};
