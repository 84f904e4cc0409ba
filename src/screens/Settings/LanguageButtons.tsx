import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { LANGUAGES } from '../../i18n/language';
import { useTexts } from '../../i18n/texts';

export function LanguageButtons(): ReactElement {
  const { t, language: current } = useTexts();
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
            aria-checked={language === current}
            kind={language === current ? 'primary' : 'secondary'}
            label={t(`settings.languages.${language}`)}
            onPress={() => safely(() => settings.save('language', language))}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
