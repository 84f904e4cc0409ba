import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Disc } from '../components/ui/Disc';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import type { TabRoutes } from '../hooks/routes';
import { useTexts } from '../i18n/texts';
import type { IconName } from '../theme/icons';
import { themedStyles, useTheme } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';

const TABS: [keyof TabRoutes, IconName][] = [
  ['Home', 'home'],
  ['Questions', 'questions'],
  ['Statistics', 'statistics'],
];

// VoiceOver has no trait for a tab.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' } as const);

interface Props extends Pick<BottomTabBarProps, 'navigation'> {
  activeIndex: number;
}

export function TabBar({ activeIndex, navigation }: Props): ReactElement {
  const { t } = useTexts();
  const { isCramped } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(bottom, space.md) }]}>
      <View style={styles.floor} />
      <View role="tablist" style={styles.bar}>
        {TABS.map(([name, icon], index) => {
          const isActive = index === activeIndex;
          const label = t(`tabs.${name}`);
          return (
            <Tappable
              key={name}
              testID={`tab-${icon}`}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isActive ? (
                <Disc icon={icon} color="selected" ink="onSelected" />
              ) : (
                <Icon name={icon} size={24} />
              )}
              {!isActive && !isCramped && <Text variant="tag">{label}</Text>}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Keeps scraps of what scrolls under the bar from showing below it.
  floor: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.column - 2 * space.md,
    height: size.tabBar,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
