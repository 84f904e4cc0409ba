import type { ReactElement } from 'react';
import { Loaded } from '../components/layout/Loaded';
import { Screen } from '../components/layout/Screen';
import { QuestionList } from '../components/question/QuestionList';
import { ResumeBar } from '../components/study/ResumeBar';
import { StartFooter } from '../components/study/StartFooter';
import { EmptyState } from '../components/ui/EmptyState';
import { useFavourites } from '../hooks/queries/marks';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useTexts } from '../i18n/texts';

export function FavouritesScreen(): ReactElement {
  const { t } = useTexts();
  const startQuiz = useStartQuiz();
  const empty = (
    <EmptyState icon="star" title={t('common.nothingYet')} message={t('favourites.emptyMessage')} />
  );
  return (
    <Screen title={t('modes.favourites')}>
      <ResumeBar mode="favourites" />
      <Loaded query={useFavourites()}>
        {questions => (
          <>
            <QuestionList questions={questions} empty={empty} isKeptByStars />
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
