import type { ReactElement } from 'react';
import { Card } from '../components/Card';
import { CategoryList } from '../components/CategoryList';
import { Heading } from '../components/Heading';
import { LawDate } from '../components/Law/LawDate';
import { Screen } from '../components/Screen';
import { Scroll } from '../components/Screen/Scroll';
import { LanguageButtons } from '../components/Settings/LanguageButtons';
import { ResetRow } from '../components/Settings/ResetRow';
import { UpdateRow } from '../components/Settings/UpdateRow';
import { Text } from '../components/Text';
import { useResetMistakes } from '../hooks/queries/mistakes';
import { useResetStatistics } from '../hooks/queries/statistics';
import { useBank, useRuntime } from '../hooks/runtime';
import { useTexts } from '../i18n/texts';

export function SettingsScreen(): ReactElement {
  const { t } = useTexts();
  const { appVersion } = useRuntime().services;
  const { about } = useBank();
  return (
    <Screen title={t('settings.title')}>
      <Scroll>
        <Heading>{t('settings.category')}</Heading>
        <CategoryList />
        <Heading>{t('settings.language')}</Heading>
        <LanguageButtons />
        <Heading>{t('settings.questions')}</Heading>
        <UpdateRow />
        <Heading>{t('settings.data')}</Heading>
        <ResetRow subject="statistics" reset={useResetStatistics()} />
        <ResetRow subject="mistakes" reset={useResetMistakes()} />
        <Heading>{t('settings.about')}</Heading>
        <Card testID="about">
          <Text variant="strong">{t('settings.version', { version: appVersion })}</Text>
          <Text variant="small">{t('settings.promise')}</Text>
          {about !== null && <Text variant="small">{about}</Text>}
          <LawDate />
        </Card>
      </Scroll>
    </Screen>
  );
}
