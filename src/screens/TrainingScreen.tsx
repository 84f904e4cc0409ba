import type { ReactElement } from 'react';
import { LinkCard } from '../components/LinkCard';
import { Loaded } from '../components/Loaded';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { List } from '../components/Screen/List';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import type { Stage } from '../domain/question';
import { useStages } from '../hooks/queries/topics';
import { useStartQuiz } from '../hooks/quiz/useStartQuiz';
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
