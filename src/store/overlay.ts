import { createStore, type StoreApi } from 'zustand';
import type { Write } from '../db/database';
import type { LawReference } from '../domain/law/law';
import type { IconName } from '../theme/icons';

export type Choice = 'confirm' | 'alternative' | 'dismiss';

export interface Prompt {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons' labels. */
  choices: { confirm: string } & Partial<Record<Choice, string>>;
  /** The choice that stands out, if it is not `confirm`. */
  advised?: Choice;
  isDestructive?: boolean;
}

/** A sheet, or a dialog that has content of its own. */
export type Panel =
  | { kind: 'category' }
  | { kind: 'note'; questionId: string }
  | { kind: 'law'; law: LawReference }
  | { kind: 'picture'; dataUrl: string; aspectRatio: number }
  | { kind: 'update' };

export interface ToastMessage {
  message: string;
  /** What its Undo button writes. */
  undo?: Write[];
}

interface OverlayState {
  panel: Panel | null;
  /** Shown above the panel, one at a time. */
  prompts: Prompt[];
  toast: ToastMessage | null;
}

export interface OverlayStore extends StoreApi<OverlayState> {
  present(panel: Panel): void;
  close(): void;
  ask(prompt: Prompt): Promise<Choice>;
  choose(prompt: Prompt, choice: Choice): void;
  dismissPrompts(): void;
  toast(message: string, undo?: Write[]): void;
  hideToast(): void;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<OverlayState>(() => ({ panel: null, prompts: [], toast: null }));
  const askers = new WeakMap<Prompt, (choice: Choice) => void>();

  function choose(prompt: Prompt, choice: Choice): void {
    store.setState(({ prompts }) => ({ prompts: prompts.filter(other => other !== prompt) }));
    askers.get(prompt)?.(choice);
  }

  return {
    ...store,
    choose,
    present: panel => store.setState({ panel, toast: null }),
    close: () => store.setState({ panel: null }),
    toast: (message, undo) => store.setState({ toast: { message, undo } }),
    hideToast: () => store.setState({ toast: null }),
    dismissPrompts: () => store.getState().prompts.forEach(prompt => choose(prompt, 'dismiss')),
    ask: prompt =>
      new Promise(resolve => {
        askers.set(prompt, resolve);
        store.setState(({ prompts }) => ({ prompts: [...prompts, prompt], toast: null }));
      }),
  };
}
