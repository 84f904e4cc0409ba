import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { IconName } from '../theme/icons';

export type Choice = 'confirm' | 'alternative' | 'dismiss';

export interface Prompt {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons' labels. */
  choices: { confirm: string } & Partial<Record<Choice, string>>;
  isDestructive?: boolean;
}

interface OverlayState {
  /** A sheet, or a dialog that has content of its own. */
  panel: ReactNode;
  /** Shown above the panel, one at a time. */
  prompts: (Prompt & { choose(choice: Choice): void })[];
  toast: { message: string } | null;
  /** Rises whenever something new may have come under the user's finger. */
  scene: number;
}

export interface OverlayStore extends StoreApi<OverlayState> {
  present(panel: ReactNode): void;
  close(): void;
  ask(prompt: Prompt): Promise<Choice>;
  dismissPrompts(): void;
  /** Ignores taps for a moment. Opening or closing an overlay does so by itself. */
  shield(): void;
  toast(message: string): void;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<OverlayState>(() => ({
    panel: null,
    prompts: [],
    toast: null,
    scene: 0,
  }));

  function changeScene(change: Partial<OverlayState>): void {
    store.setState(({ scene }) => ({ ...change, scene: scene + 1 }));
  }

  return {
    ...store,
    present: panel => changeScene({ panel }),
    close: () => changeScene({ panel: null }),
    shield: () => changeScene({}),
    toast: message => store.setState({ toast: { message } }),
    dismissPrompts: () => store.getState().prompts.forEach(prompt => prompt.choose('dismiss')),
    ask: prompt =>
      new Promise(resolve => {
        const entry = {
          ...prompt,
          choose(choice: Choice): void {
            changeScene({ prompts: store.getState().prompts.filter(other => other !== entry) });
            resolve(choice);
          },
        };
        changeScene({ prompts: [...store.getState().prompts, entry] });
      }),
  };
}
