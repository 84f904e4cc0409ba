import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({ icon, label, color, fill, style, ...rest }: Props): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} fill={fill} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
