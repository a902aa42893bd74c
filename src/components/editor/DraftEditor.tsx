import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import { useLeaveFlow } from '@/hooks/editor/useLeaveFlow';
import { useSaveFlow } from '@/hooks/editor/useSaveFlow';
import { useBackGuard } from '@/hooks/useBackGuard';
import type { Draft } from '@/models/draft';
import { closeTool, resetEditor, useEditorStore } from '@/stores/editor.store';

import { ConfirmSheet } from '../ConfirmSheet';
import { Screen } from '../Screen';
import { SplitLayout } from '../SplitLayout';
import { EditorCanvas } from './EditorCanvas';
import { EditorControls } from './EditorControls';
import { EditorHeader } from './EditorHeader';
import { SaveSheets } from './SaveSheets';
import { SavingOverlay } from './SavingOverlay';

interface Props {
  draft: Draft;
}

export const DraftEditor = ({ draft }: Props): ReactElement => {
  const { t } = useTranslation();
  const isToolOpen = useEditorStore((state) => state.tool !== null);
  const saveFlow = useSaveFlow(draft);
  const leaveFlow = useLeaveFlow(draft);
  const isSaving = saveFlow.state.status === 'saving';

  const handleBack = (): void => {
    if (isSaving) return;
    if (isToolOpen) closeTool();
    else leaveFlow.requestLeave();
  };

  useBackGuard(true, handleBack);
  // Review can change the cells, so the history ends with the screen.
  useEffect(() => resetEditor, []);

  return (
    <>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View aria-hidden={isSaving} className="flex-1">
          <Screen>
            <SplitLayout
              header={
                <EditorHeader
                  onBack={handleBack}
                  onSave={saveFlow.requestSave}
                />
              }
              picture={<EditorCanvas draft={draft} />}
            >
              <EditorControls draft={draft} />
            </SplitLayout>
          </Screen>
        </View>
      </KeyboardAvoidingView>
      {isSaving && <SavingOverlay />}
      <SaveSheets saveFlow={saveFlow} />
      <ConfirmSheet
        isOpen={leaveFlow.isConfirmingDiscard}
        onClose={leaveFlow.cancelLeave}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        actions={[
          {
            label: t('common.discard'),
            variant: 'danger',
            onPress: leaveFlow.discardChanges,
          },
          { label: t('editor.keepEditing'), onPress: leaveFlow.cancelLeave },
        ]}
      />
    </>
  );
};
