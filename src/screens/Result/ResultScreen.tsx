import type { ReactElement } from 'react';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { nextStepOf } from '../../domain/progress/nextStep';
import { readinessOf, type Overview } from '../../domain/progress/readiness';
import type { AttemptResult } from '../../domain/quiz/result';
import { nameOf } from '../../hooks/attemptTexts';
import { useOverview } from '../../hooks/queries/overview';
import { useResult } from '../../hooks/queries/result';
import type { ScreenProps } from '../../hooks/routes';
import { usePausedAttempt } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { ResultActions } from './ResultActions';
import { ResultList } from './ResultList';

function Result({ result, overview }: { result: AttemptResult; overview: Overview }): ReactElement {
  const step = nextStepOf(overview, usePausedAttempt());
  return (
    <>
      <ResultList result={result} step={step} readiness={readinessOf(overview)} />
      <ResultActions result={result} step={step} />
    </>
  );
}

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { t } = useTexts();
  const query = useResult(route.params.attemptId);
  const overviewQuery = useOverview();
  return (
    <Screen title={query.data ? nameOf(query.data.attempt, t) : t('result.title')}>
      <Loaded query={query}>
        {result => (
          <Loaded query={overviewQuery}>
            {overview => <Result result={result} overview={overview} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
