import type { ReactElement } from 'react';
import { List } from '../components/layout/List';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { LinkCard } from '../components/ui/LinkCard';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Tag } from '../components/ui/Tag';
import { Text } from '../components/ui/Text';
import type { Stage } from '../domain/bank/question';
import { useStages } from '../hooks/queries/topics';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';

export function TrainingScreen(): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();

  function renderStage(
    { id, title, extra, learnedCount, questionCount }: Stage,
    index: number,
  ): ReactElement {
    return (
      <LinkCard testID={`stage-${id}`} onPress={() => startQuiz({ kind: 'stage', topicId: id })}>
        <Text variant="label">{`${index + 1}. ${title}`}</Text>
        {extra && <Tag kind="highlight">{t('common.beyondList')}</Tag>}
        <Text variant="caption" color={learnedCount === questionCount ? 'success' : 'muted'}>
          {t('training.learned', { part: learnedCount, whole: questionCount })}
        </Text>
        <ProgressBar share={learnedCount / questionCount} color="success" />
      </LinkCard>
    );
  }

  const hint = (
    <Text variant="small" color="muted">
      {t('training.hint')}
    </Text>
  );
  return (
    <Screen title={t('modes.training')}>
      <Loaded query={useStages()}>
        {stages => <List items={stages} renderItem={renderStage} header={hint} firstRows={8} />}
      </Loaded>
    </Screen>
  );
}
