import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTexts } from '../../i18n/texts';
import { useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Text } from './Text';

const TEN = 'M44.2 48.7h4.2v12.1M54 52.4a4 4 0 0 1 8 0v3.2a4 4 0 0 1-8 0z';

/** The app's mark, name and purpose. */
export function Logo(): ReactElement {
  const { t } = useTexts();
  const { colors } = useTheme();
  return (
    <View style={styles.logo}>
      <Svg aria-hidden width={96} height={96} viewBox="18 18 72 72">
        <Rect x={18} y={18} width={72} height={72} rx={16} fill={colors.accent} />
        <Circle cx={54} cy={54} r={28} fill="none" stroke={colors.ink} strokeWidth={3} />
        <Circle cx={54} cy={54} r={21} fill="none" stroke={colors.ink} strokeWidth={3} />
        <Circle cx={54} cy={54} r={15.5} fill={colors.ink} />
        <Path d={TEN} fill="none" stroke={colors.accent} strokeWidth={3.1} />
      </Svg>
      <Text role="heading" variant="display">
        {t('app.name')}
      </Text>
      <Text color="muted" style={styles.tagline}>
        {t('app.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', gap: space.sm, paddingTop: space.xxl, paddingBottom: space.md },
  tagline: { alignSelf: 'stretch', textAlign: 'center' },
});
