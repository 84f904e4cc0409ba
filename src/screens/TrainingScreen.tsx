import type { ReactElement } from 'react';
import { Toolbar } from '../components/layout/Bar';
import { List } from '../components/layout/List';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { ModeHint } from '../components/study/ModeHint';
import { ResumeBar } from '../components/study/ResumeBar';
import { LinkCard } from '../components/ui/LinkCard';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Tag } from '../components/ui/Tag';
import { Text } from '../components/ui/Text';
import { nextStage } from '../domain/progress/nextStep';
import { isUnfinished, type Stage } from '../domain/progress/readiness';
import { useOverview } from '../hooks/queries/overview';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';
import { themedStyles } from '../theme/theme';

function Stages({ stages }: { stages: Stage[] }): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  const styles = useStyles();
  const current = nextStage(stages) ?? stages.find(isUnfinished);

  function renderStage(stage: Stage, index: number): ReactElement {
    const { id, title, extra, learned, questionCount } = stage;
    return (
      <LinkCard
        testID={`stage-${id}`}
        onPress={() => startQuiz({ kind: 'stage', topicId: id })}
        style={stage === current && styles.current}
      >
        <Text variant="label">{`${index + 1}. ${title}`}</Text>
        {extra && <Tag kind="highlight">{t('common.beyondList')}</Tag>}
        <Text variant="caption" color={isUnfinished(stage) ? 'muted' : 'success'}>
          {t('training.learned', { part: learned, whole: questionCount })}
        </Text>
        <ProgressBar share={learned / questionCount} color="success" />
      </LinkCard>
    );
  }

  // The stage before it stays in sight, to show that the list goes on above.
  const firstIndex = current && Math.max(0, stages.indexOf(current) - 1);
  return <List items={stages} renderItem={renderStage} firstIndex={firstIndex} />;
}

export function TrainingScreen(): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('modes.training')}>
      <Toolbar>
        <ModeHint mode="training" />
      </Toolbar>
      <ResumeBar mode="training" />
      <Loaded query={useOverview()}>{({ stages }) => <Stages stages={stages} />}</Loaded>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  current: { borderColor: colors.selected },
}));
