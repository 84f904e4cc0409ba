import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { TappableCard } from './Card';
import { Icon } from './Icon';

interface Props {
  leading?: ReactNode;
  children: ReactNode;
  onPress(): void;
  testID?: string;
}

/** A card that leads somewhere. */
export function LinkCard({ leading, children, ...rest }: Props): ReactElement {
  if (useTheme().isCramped) {
    return (
      <TappableCard {...rest}>
        {leading}
        {children}
      </TappableCard>
    );
  }
  return (
    <TappableCard {...rest} style={layout.row}>
      {leading}
      <View style={layout.rowText}>{children}</View>
      <Icon name="forward" color="muted" />
    </TappableCard>
  );
}
