import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import { Tile } from './Tile';

const TILES = [
  { id: 'exam', label: 'modes.exam', icon: 'exam', color: 'discNavy', route: 'ExamSetup' },
  {
    id: 'training',
    label: 'modes.training',
    icon: 'training',
    color: 'discTeal',
    route: 'Training',
  },
  {
    id: 'marathon',
    label: 'modes.marathon',
    icon: 'marathon',
    color: 'discOrange',
    route: 'Marathon',
  },
  { id: 'topics', label: 'modes.topics', icon: 'topics', color: 'discBlue', route: 'Topics' },
  {
    id: 'mistakes',
    label: 'modes.mistakes',
    icon: 'mistakes',
    color: 'discRed',
    route: 'Mistakes',
  },
  {
    id: 'favourites',
    label: 'modes.favourites',
    icon: 'star',
    color: 'discAmber',
    route: 'Favourites',
  },
  {
    id: 'questions',
    label: 'tabs.Questions',
    icon: 'questions',
    color: 'discGreen',
    route: 'Questions',
  },
  {
    id: 'legislation',
    label: 'home.legislation',
    icon: 'law',
    color: 'discNavy',
    route: 'Legislation',
  },
  {
    id: 'statistics',
    label: 'tabs.Statistics',
    icon: 'statistics',
    color: 'discTeal',
    route: 'Statistics',
  },
] as const;

type TileId = (typeof TILES)[number]['id'];

export function Tiles({
  mistakes,
  favourites,
}: {
  mistakes: number;
  favourites: number;
}): ReactElement {
  const counts: Partial<Record<TileId, number>> = { mistakes, favourites };
  const { t } = useTexts();
  const stack = useStack();
  return (
    <View style={styles.grid}>
      {TILES.map(({ id, label, route, ...disc }) => (
        <Tile
          {...disc}
          key={id}
          testID={`tile-${id}`}
          label={t(label)}
          count={counts[id]}
          // The screen is built while the finger is down.
          onLand={() => stack.dispatch(CommonActions.preload(route))}
          onPress={() => stack.dispatch(CommonActions.navigate(route))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
});
