import type { ReactElement } from 'react';
import { CategoryBar } from '../components/Home/CategoryBar';
import { NextStep } from '../components/Home/NextStep';
import { RecheckCard } from '../components/Home/RecheckCard';
import { Tiles } from '../components/Home/Tiles';
import { Loaded } from '../components/Loaded';
import { Frame } from '../components/Screen/Frame';
import { Scroll } from '../components/Screen/Scroll';
import { useHomeSummary } from '../hooks/queries/home';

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
