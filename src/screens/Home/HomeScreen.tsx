import type { ReactElement } from 'react';
import { Frame } from '../../components/layout/Frame';
import { Loaded } from '../../components/layout/Loaded';
import { Scroll } from '../../components/layout/Scroll';
import { useHomeSummary } from '../../hooks/queries/home';
import { CategoryBar } from './CategoryBar';
import { NextStep } from './NextStep';
import { RecheckCard } from './RecheckCard';
import { Tiles } from './Tiles';

export function HomeScreen(): ReactElement {
  return (
    <Frame>
      <Loaded query={useHomeSummary()}>
        {summary => (
          <Scroll>
            <CategoryBar />
            <NextStep summary={summary} />
            <Tiles counts={summary} />
            {summary.rechecks > 0 && <RecheckCard count={summary.rechecks} />}
          </Scroll>
        )}
      </Loaded>
    </Frame>
  );
}
