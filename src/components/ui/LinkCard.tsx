import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { TappableCard } from './Card';
import { Icon } from './Icon';
import type { TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'onPress' | 'testID' | 'style'> {
  leading?: ReactNode;
  children: ReactNode;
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
    <TappableCard {...rest} style={[layout.row, rest.style]}>
      {leading}
      <View style={layout.rowText}>{children}</View>
      <Icon name="forward" color="muted" />
    </TappableCard>
  );
}
