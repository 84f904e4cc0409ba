import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/theme';
import { radius, size } from '../../theme/tokens';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  ink?: ColorName;
}

export function Disc({ icon, color = 'accent', ink = 'onAccent' }: Props): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: useTheme().colors[color] }]}>
      <Icon name={icon} color={ink} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.disc,
    height: size.disc,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
