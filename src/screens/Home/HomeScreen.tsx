import type { ReactElement } from 'react';
import { Frame } from '../../components/layout/Frame';
import { Loaded } from '../../components/layout/Loaded';
import { Scroll } from '../../components/layout/Scroll';
import { GuideRow } from '../../components/study/GuideRow';
import { sumOf } from '../../domain/lists';
import { readinessOf } from '../../domain/progress/readiness';
import { useOverview } from '../../hooks/queries/overview';
import { CategoryBar } from './CategoryBar';
import { StepBanner } from './StepBanner';
import { Tiles } from './Tiles';

export function HomeScreen(): ReactElement {
  return (
    <Frame>
      <Scroll>
        <CategoryBar />
        <Loaded query={useOverview()}>
          {overview => (
            <>
              <StepBanner overview={overview} />
              {readinessOf(overview).isReady && <GuideRow />}
              <Tiles
                mistakes={sumOf(overview.stages, 'mistakes')}
                favourites={overview.favourites}
              />
            </>
          )}
        </Loaded>
      </Scroll>
    </Frame>
  );
}
