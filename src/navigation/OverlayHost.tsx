import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useStore } from 'zustand';
import { PromptDialog } from '../components/overlay/PromptDialog';
import { DismissStack } from '../components/overlay/Scrim';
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

/**
 * The app's one Modal: iOS will not present two at once, and hides a toast under one. Standing
 * above the screens, it also keeps a half-written note open when an exam times out.
 */
export function OverlayHost(): ReactNode {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const { panel, prompts, toast } = useStore(overlay);
  const [prompt] = prompts;
  const [dismissals] = useState<(() => void)[]>([]);

  // The host goes only in a crash, and what it showed may be what crashed.
  useEffect(() => () => overlay.setState(overlay.getInitialState()), [overlay]);

  const topLayer = toast && <Toast toast={toast} />;
  if (!panel && !prompt) {
    return topLayer;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={prompt?.title ?? t('app.name')}
      onRequestClose={() => dismissals.at(-1)?.()}
    >
      <DismissStack value={dismissals}>
        <View aria-hidden={prompt !== undefined} style={layout.fill}>
          {panel && <PanelView panel={panel} />}
        </View>
        {prompt && <PromptDialog {...prompt} choose={choice => overlay.choose(prompt, choice)} />}
      </DismissStack>
      {topLayer}
    </Modal>
  );
}
