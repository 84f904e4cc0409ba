import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayModal } from '../components/overlay/OverlayModal';
import { PromptDialog } from '../components/overlay/PromptDialog';
import { Toast } from '../components/overlay/Toast';
import { NoteSheet } from '../components/question/NoteSheet';
import { PictureSheet } from '../components/question/PictureSheet';
import { useRuntime } from '../hooks/runtime';
import { useTexts } from '../i18n/texts';
import { CategorySheet } from '../screens/Home/CategorySheet';
import { LawSheet } from '../screens/Quiz/LawSheet';
import { UpdateDialog } from '../screens/Settings/UpdateDialog';
import type { Panel } from '../store/overlay';
import { layout } from '../theme/layout';

function PanelView({ panel }: { panel: Panel }): ReactElement {
  switch (panel.kind) {
    case 'category':
      return <CategorySheet />;
    case 'note':
      return <NoteSheet {...panel} />;
    case 'law':
      return <LawSheet {...panel} />;
    case 'picture':
      return <PictureSheet {...panel} />;
    case 'update':
      return <UpdateDialog />;
  }
}

/** Standing above the screens, it keeps a half-written note open when an exam times out. */
export function OverlayHost(): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const { panel, prompts, toast } = useStore(overlay);
  const [prompt] = prompts;
  const isOpen = panel !== null || prompt !== undefined;

  // The host goes only in a crash, and what it showed may be what crashed.
  useEffect(() => () => overlay.setState(overlay.getInitialState()), [overlay]);

  // A Modal would hide a toast that stood outside it.
  const topLayer = toast && <Toast toast={toast} />;
  return (
    <>
      <OverlayModal isOpen={isOpen} label={prompt?.title ?? t('app.name')}>
        <View aria-hidden={prompt !== undefined} style={layout.fill}>
          {panel && <PanelView panel={panel} />}
        </View>
        {prompt && <PromptDialog {...prompt} choose={choice => overlay.choose(prompt, choice)} />}
        {isOpen && topLayer}
      </OverlayModal>
      {!isOpen && topLayer}
    </>
  );
}
