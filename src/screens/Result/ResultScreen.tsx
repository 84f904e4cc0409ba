import type { ReactElement } from 'react';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { useResult } from '../../hooks/queries/result';
import type { ScreenProps } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { ResultActions } from './ResultActions';
import { ResultList } from './ResultList';

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { t } = useTexts();
  const query = useResult(route.params.attemptId);
  return (
    <Screen
      title={t(query.data?.attempt.mode === 'mistakes' ? 'result.roundTitle' : 'result.title')}
    >
      <Loaded query={query}>
        {result => (
          <>
            <ResultList result={result} />

            <ResultActions result={result} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
