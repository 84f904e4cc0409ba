import type { ReactElement } from 'react';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { readinessOf } from '../../domain/progress/readiness';
import { nameOf } from '../../hooks/attemptTexts';
import { useOverview } from '../../hooks/queries/overview';
import { useResult } from '../../hooks/queries/result';
import type { ScreenProps } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { ResultActions } from './ResultActions';
import { ResultList } from './ResultList';

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { t } = useTexts();
  const query = useResult(route.params.attemptId);
  const overviewQuery = useOverview();
  return (
    <Screen title={query.data ? nameOf(query.data.attempt, t) : t('result.title')}>
      <Loaded query={query}>
        {result => (
          <Loaded query={overviewQuery}>
            {overview => (
              <>
                <ResultList result={result} readiness={readinessOf(overview)} />
                <ResultActions result={result} overview={overview} />
              </>
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
