import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** So few chips wrap on a cramped screen, where scrolling could hide the active one. */
const FEW = 3;

export interface Chip<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface Props<Value> {
  label: string;
  chips: Chip<Value>[];
  chosen: Value;
  onChoose(value: Value): void;
}

/** A row of choices, one of them active. It scrolls out to the screen's edges. */
export function Chips<Value>({ label, chips, chosen, onChoose }: Props<Value>): ReactElement {
  const styles = useStyles();
  const { isCramped, columnWidth } = useTheme();
  const strip = useRef<ScrollView>(null);

  /** For a screen that opens on a chip beyond the edge. */
  function bringIntoSight({ nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    strip.current?.scrollTo({
      x: Math.max(0, x + width + space.md - columnWidth),
      animated: false,
    });
  }
  const wraps = isCramped && chips.length <= FEW;
  const row = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wraps && styles.wrapped]}>
      {chips.map((chip, index) => {
        const isChosen = chip.value === chosen;
        return (
          <Tappable
            key={chip.testID ?? index}
            testID={chip.testID}
            role="radio"
            aria-checked={isChosen}
            onLayout={isChosen && index > 0 ? bringIntoSight : undefined}
            onPress={() => onChoose(chip.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'onSelected' : 'muted'}>
              {chip.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  return wraps ? (
    row
  ) : (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {row}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  wrapped: { flexWrap: 'wrap', paddingHorizontal: 0 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.selected },
}));
