import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';

/** How to dismiss each open layer, the topmost last. The system's Back button uses it. */
export const DismissStack = createContext<(() => void)[]>([]);

/** Whether the system has put the Modal on screen, which comes after its content has mounted. */
export const IsModalShown = createContext(false);

interface Props {
  isOpen: boolean;
  label: string;
  children: ReactNode;
}

/**
 * The app's one Modal, since iOS will not present two at once. It stays mounted: there, one that
 * goes and comes back in a tick, as on Retry, can leave a layer that blocks every touch.
 */
export function OverlayModal({ isOpen, label, children }: Props): ReactElement {
  const [dismissals] = useState<(() => void)[]>([]);
  const [isShown, setShown] = useState(false);
  if (isShown && !isOpen) {
    setShown(false);
  }
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onShow={() => setShown(true)}
      onRequestClose={() => dismissals.at(-1)?.()}
    >
      <DismissStack value={dismissals}>
        <IsModalShown value={isShown}>{children}</IsModalShown>
      </DismissStack>
    </Modal>
  );
}
