import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends ViewProps {
  /** For a card whose parts are pressed separately and bring their own padding. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, !isFlush && styles.padded, style]} />;
}

export function TappableCard({ style, ...rest }: TappableProps): ReactElement {
  const styles = useStyles();
  return <Tappable {...rest} style={[styles.card, styles.padded, style]} />;
}

const useStyles = themedStyles(({ colors, isCramped }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  padded: { padding: isCramped ? space.gap : space.card, gap: space.sm },
}));
