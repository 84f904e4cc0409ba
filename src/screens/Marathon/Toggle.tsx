import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch whose whole row is one target and one stop for a screen reader. */
export function Toggle({ label, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={layout.row}>
      <Text variant="label" style={layout.fill}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
}));
