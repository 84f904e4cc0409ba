import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { QuestionList } from '../components/QuestionList';
import { Screen } from '../components/Screen';
import { StartFooter } from '../components/StartFooter';
import { useFavourites } from '../hooks/queries/marks';
import { useStartQuiz } from '../hooks/quiz/useStartQuiz';
import { useTexts } from '../i18n/texts';

export function FavouritesScreen(): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  const empty = (
    <EmptyState icon="star" title={t('common.nothingYet')} message={t('favourites.emptyMessage')} />
  );
  return (
    <Screen title={t('modes.favourites')}>
      <Loaded query={useFavourites()}>
        {questions => (
          <>
            <QuestionList questions={questions} empty={empty} />
            {questions.length > 0 && (
              <StartFooter
                count={questions.length}
                onStart={() => startQuiz({ kind: 'favourites' })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
