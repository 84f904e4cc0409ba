import { CommonActions } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { useStack } from '../../navigation/routes';
import { space } from '../../theme/tokens';
import { Tile } from './Tile';

const TILES = [
  ['exam', 'modes.exam', 'exam', 'discNavy', 'ExamSetup'],
  ['training', 'modes.training', 'training', 'discTeal', 'Training'],
  ['marathon', 'modes.marathon', 'marathon', 'discOrange', 'Marathon'],
  ['topics', 'modes.topics', 'topics', 'discBlue', 'Topics'],
  ['mistakes', 'modes.mistakes', 'mistakes', 'discRed', 'Mistakes'],
  ['favourites', 'modes.favourites', 'star', 'discAmber', 'Favourites'],
  ['questions', 'tabs.Questions', 'questions', 'discGreen', 'Questions'],
  ['legislation', 'home.legislation', 'law', 'discNavy', 'Legislation'],
  ['statistics', 'tabs.Statistics', 'statistics', 'discTeal', 'Statistics'],
] as const;

type TileId = (typeof TILES)[number][0];

export function Tiles({ counts }: { counts: Partial<Record<TileId, number>> }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  const tiles = useMemo(
    () =>
      TILES.map(([id, label, icon, color, route]) => ({
        id,
        label: t(label),
        icon,
        color,
        emptyHint: t('common.nothingYet'),
        onPress: () => stack.dispatch(CommonActions.navigate(route)),
      })),
    [t, stack],
  );
  return (
    <View style={styles.grid}>
      {tiles.map(({ id, ...tile }) => (
        <Tile key={id} testID={`tile-${id}`} count={counts[id]} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
});
