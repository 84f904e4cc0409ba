import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { LANGUAGES } from '../../i18n/language';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

export function LanguageButtons(): ReactElement {
  const { t, i18n } = useTranslation();
  const { settings } = useRuntime();
  const safely = useSafely();
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <ButtonRow>
        {LANGUAGES.map(language => (
          <Button
            key={language}
            testID={`language-${language}`}
            role="radio"
            aria-checked={language === i18n.language}
            kind={language === i18n.language ? 'primary' : 'secondary'}
            label={t(`settings.languages.${language}`)}
            onPress={() => safely(() => settings.save('language', language))}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
