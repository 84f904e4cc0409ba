import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TappableCard } from '../../components/ui/Card';
import { Disc } from '../../components/ui/Disc';
import { Text } from '../../components/ui/Text';
import { useTexts } from '../../i18n/texts';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';

interface Props {
  testID: string;
  label: string;
  icon: IconName;
  color: ColorName;
  /** A tile that counts nothing is disabled, and says so. */
  count?: number;
  onLand(): void;
  onPress(): void;
}

export function Tile({ label, icon, color, count, ...rest }: Props): ReactElement {
  const { t } = useTexts();
  const { colors } = useTheme();
  const styles = useStyles();
  const isEmpty = count === 0;
  const discColor = isEmpty ? 'discGrey' : color;
  return (
    <TappableCard {...rest} disabled={isEmpty} style={styles.tile}>
      <Disc icon={icon} color={discColor} ink="onDisc" />
      <View style={styles.words}>
        <Text variant="tag" color={isEmpty ? 'muted' : 'text'} style={styles.text}>
          {label}
        </Text>
        {isEmpty && (
          <Text variant="caption" color="muted" style={styles.text}>
            {t('common.nothingYet')}
          </Text>
        )}
      </View>
      {count !== undefined && (
        <View style={[styles.badge, { backgroundColor: colors[isEmpty ? 'track' : color] }]}>
          <Text variant="tag" color={isEmpty ? 'muted' : 'onDisc'}>
            {count}
          </Text>
        </View>
      )}
    </TappableCard>
  );
}

const useStyles = themedStyles(({ isCramped }) => ({
  tile: isCramped
    ? { width: '100%', flexDirection: 'row', alignItems: 'center' }
    : {
        flexBasis: '28%',
        flexGrow: 1,
        minHeight: 96,
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 2,
        paddingTop: space.gap,
        paddingBottom: space.sm,
      },
  words: { flexShrink: 1, flexGrow: isCramped ? 1 : 0, maxWidth: '100%' },
  text: { textAlign: isCramped ? 'left' : 'center' },
  badge: {
    ...(!isCramped && { position: 'absolute', top: 6, right: 6 }),
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
}));
