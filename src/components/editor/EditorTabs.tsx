import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/editor/useIsKeyboardVisible';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsWide } from '@/hooks/useIsWide';
import { type Draft, getDraftCellSources } from '@/models/draft';
import { selectTab, useEditorStore } from '@/stores/editor.store';

import { ToolbarButton } from '../ToolbarButton';
import { CaptionTab } from './CaptionTab';
import { FilterTab } from './FilterTab';
import { FrameTab } from './FrameTab';
import { LayoutTab } from './LayoutTab';
import { StickersTab } from './StickersTab';

const TABS = [
  { name: 'frame', icon: 'image-frame' },
  { name: 'filter', icon: 'palette-outline' },
  { name: 'stickers', icon: 'sticker-emoji' },
  { name: 'caption', icon: 'format-text' },
  { name: 'layout', icon: 'view-dashboard-outline' },
] as const;

/** In points. Tabs share this height, so that the strip rarely resizes between them. */
const MIN_CONTENT_HEIGHTS = { phone: 116, tablet: 208 };

interface Props {
  draft: Draft;
}

export const EditorTabs = ({ draft }: Props): ReactElement => {
  const { t } = useTranslation();
  const tab = useEditorStore((state) => state.tab);
  const isWide = useIsWide();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { design } = draft;
  const minHeight = MIN_CONTENT_HEIGHTS[isWide ? 'tablet' : 'phone'];

  return (
    <>
      <ScrollView
        key={tab}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={!isKeyboardVisible && !isLandscape && { minHeight }}
        contentContainerClassName={`grow justify-center ${isLandscape ? 'pb-0 pt-1.5' : 'pb-1.5 pt-2.5'}`}
      >
        {tab === 'frame' && <FrameTab design={design} />}
        {tab === 'filter' && (
          <FilterTab
            selectedFilterId={design.filterId}
            source={getDraftCellSources(draft)[0] ?? null}
          />
        )}
        {tab === 'stickers' && (
          <StickersTab stickerCount={design.stickers.length} />
        )}
        {tab === 'caption' && (
          <CaptionTab
            caption={design.caption}
            isKeyboardVisible={isKeyboardVisible}
          />
        )}
        {tab === 'layout' && <LayoutTab edit={draft} />}
      </ScrollView>
      {!isKeyboardVisible && (
        <View
          role="tablist"
          className="flex-row border-t border-control px-2 pt-0.5"
        >
          {TABS.map(({ name, icon }) => (
            <ToolbarButton
              key={name}
              icon={icon}
              label={t(`editor.tabs.${name}`)}
              isSelected={name === tab}
              onPress={() => selectTab(name)}
            />
          ))}
        </View>
      )}
    </>
  );
};
