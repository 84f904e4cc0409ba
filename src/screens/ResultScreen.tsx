import type { ReactElement } from 'react';
import { Loaded } from '../components/Loaded';
import { ResultActions } from '../components/Result/ResultActions';
import { ResultList } from '../components/Result/ResultList';
import { Screen } from '../components/Screen';
import { useResult } from '../hooks/queries/result';
import { useTexts } from '../i18n/texts';
import type { ScreenProps } from '../navigation/routes';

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
