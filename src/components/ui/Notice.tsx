import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title?: string;
  children: string;
}

export function Notice({ icon, title, children }: Props): ReactElement {
  const { isCramped } = useTheme();
  return (
    <View style={useStyles().notice}>
      {!isCramped && <Icon name={icon} />}
      <View style={layout.rowText}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="small">{children}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.gap,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.highlightLine,
    backgroundColor: colors.highlight,
  },
}));
