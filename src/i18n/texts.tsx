import type { i18n, TFunction } from 'i18next';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Texts {
  t: TFunction;
  language: string;
}

const Context = createContext<Texts | null>(null);

/** Subscribes to i18next once for all, since useTranslation is too costly to call in every row. */
export function TextsProvider(props: { i18n: i18n; children: ReactNode }): ReactElement {
  const { t } = useTranslation('translation', { i18n: props.i18n });
  const { language } = props.i18n;
  const texts = useMemo(() => ({ t, language }), [t, language]);
  return <Context value={texts}>{props.children}</Context>;
}

export function useTexts(): Texts {
  const texts = useContext(Context);
  if (!texts) {
    throw new Error('Texts are used outside their provider');
  }
  return texts;
}
