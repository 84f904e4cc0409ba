import type { ReactElement } from 'react';
import { LawDate } from '../../components/law/LawDate';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { CategoryList } from '../../components/study/CategoryList';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { useResetMistakes } from '../../hooks/queries/mistakes';
import { useResetStatistics } from '../../hooks/queries/statistics';
import { useBank, useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { LanguageButtons } from './LanguageButtons';
import { ResetRow } from './ResetRow';
import { UpdateRow } from './UpdateRow';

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
