import { useEffect, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useStore } from 'zustand';
import { PromptDialog } from '../components/overlay/PromptDialog';
import { DismissStack } from '../components/overlay/Scrim';
import { TapShield } from '../components/overlay/TapShield';
import { Toast } from '../components/overlay/Toast';
import { useRuntime } from '../hooks/runtime';
import { useTexts } from '../i18n/texts';
import { layout } from '../theme/layout';

const TOAST_BASE_MS = 1_500;
const TOAST_MS_PER_LETTER = 60;

/**
 * The app's one Modal: iOS will not present two at once, and hides a toast under one. Standing
 * above the screens, it also keeps a half-written note open when an exam times out.
 */
export function OverlayHost(): ReactNode {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const { panel, prompts, toast, scene } = useStore(overlay);
  const [prompt] = prompts;
  const [dismissals] = useState<(() => void)[]>([]);

  useEffect(() => {
    if (toast) {
      const shownMs = TOAST_BASE_MS + toast.message.length * TOAST_MS_PER_LETTER;
      const timer = setTimeout(() => overlay.setState({ toast: null }), shownMs);
      return () => clearTimeout(timer);
    }
  }, [toast, overlay]);

  const topLayer = (
    <>
      {toast && <Toast message={toast.message} />}
      {scene > 0 && <TapShield key={scene} />}
    </>
  );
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
          {panel}
        </View>
        {prompt && <PromptDialog {...prompt} />}
      </DismissStack>
      {topLayer}
    </Modal>
  );
}
