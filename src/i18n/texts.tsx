import type { i18n, TFunction } from 'i18next';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProvided } from '../utils/useProvided';

interface Texts {
  t: TFunction;
  language: string;
}

const Context = createContext<Texts | null>(null);

/** Subscribes to i18next once for all, since useTranslation is too costly to call in every row. */
export function TextsProvider(props: { i18n: i18n; children: ReactNode }): ReactElement {
  const { t } = useTranslation('translation', { i18n: props.i18n });
  // Read with `t`, which is what changes: React Compiler takes the instance for a constant.
  return <Context value={{ t, language: t('app.language') }}>{props.children}</Context>;
}

export function useTexts(): Texts {
  return useProvided(Context);
}
