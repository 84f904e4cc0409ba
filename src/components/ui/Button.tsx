import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { themedStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'onDanger',
  disabled: 'muted',
} satisfies Record<string, ColorName>;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: Exclude<keyof typeof INK, 'disabled'>;
  icon?: IconName;
  isSmall?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isSmall,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const look = rest.disabled ? 'disabled' : kind;
  return (
    <Tappable
      {...rest}

      style={[styles.button, styles[look], isSmall && styles.small, style]}
      pressedStyle={kind === 'primary' ? styles.primaryPressed : undefined}
    >
      {icon && <Icon name={icon} color={INK[look]} />}
      <Text variant={isSmall ? 'label' : 'button'} color={INK[look]} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  small: { minHeight: size.touch },
  primary: { backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.accentPressed },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  destructive: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.track },
  label: { flexShrink: 1, textAlign: 'center' },
}));
