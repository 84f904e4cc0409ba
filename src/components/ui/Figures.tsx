import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Text } from './Text';

interface Figure {
  id: string;
  value: string | number;
  label: string;
  color?: ColorName;
}

/** A few headline numbers side by side. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      {figures.map(({ id, value, label, color }) => (
        <View accessible key={id} style={styles.figure}>
          <Text testID={`figure-${id}`} variant="title" color={color} style={layout.centredText}>
            {value}
          </Text>
          <Text variant="caption" color="muted" style={layout.centredText}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ isCramped }) => ({
  figures: { flexDirection: isCramped ? 'column' : 'row', gap: space.xs },
  figure: isCramped ? {} : { flex: 1 },
}));
