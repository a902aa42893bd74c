import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftEditor } from '@/components/editor/DraftEditor';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useOpenCameraAction } from '@/components/useOpenCameraAction';
import { useEditorDraft } from '@/hooks/editor/useEditorDraft';

export const EditorScreen = (): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  const openCameraAction = useOpenCameraAction();
  const draft = useEditorDraft();

  if (draft) return <DraftEditor key={draft.id} draft={draft} />;
  return (
    <Screen>
      <Header />
      <EmptyState
        illustration="image-edit-outline"
        title={t('editor.empty.title')}
        message={t('editor.empty.message')}
        actions={[
          openCameraAction,
          {
            label: t('common.goToLibrary'),
            onPress: () => router.replace('/library'),
          },
        ]}
      />
    </Screen>
  );
};
