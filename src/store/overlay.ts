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
}

export interface OverlayStore extends StoreApi<OverlayState> {
  present(panel: ReactNode): void;
  close(): void;
  ask(prompt: Prompt): Promise<Choice>;
  dismissPrompts(): void;
  toast(message: string): void;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<OverlayState>(() => ({ panel: null, prompts: [], toast: null }));
  return {
    ...store,
    present: panel => store.setState({ panel }),
    close: () => store.setState({ panel: null }),
    toast: message => store.setState({ toast: { message } }),
    dismissPrompts: () => store.getState().prompts.forEach(prompt => prompt.choose('dismiss')),
    ask: prompt =>
      new Promise(resolve => {
        const entry = {
          ...prompt,
          choose(choice: Choice): void {
            store.setState(({ prompts }) => ({
              prompts: prompts.filter(other => other !== entry),
            }));
            resolve(choice);
          },
        };
        store.setState(({ prompts }) => ({ prompts: [...prompts, entry] }));
      }),
  };
}
