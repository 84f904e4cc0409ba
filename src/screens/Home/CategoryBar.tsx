import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TappableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useStack } from '../../hooks/routes';
import { useBank, useCategory, useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';

export function CategoryBar(): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const { version, publishedAt } = useBank();
  const { isCramped } = useTheme();
  const category = useCategory();
  const stack = useStack();

  return (
    <View style={[styles.bar, isCramped && styles.stacked]}>
      <TappableCard
        testID="switch-category"
        accessibilityHint={t('category.change')}
        onPress={() => overlay.present({ kind: 'category' })}
        style={[layout.row, styles.switcher, isCramped && styles.wide]}
      >
        {!isCramped && <Icon name="target" size={28} />}
        <View style={layout.fill}>
          <Text variant="label">{category?.title}</Text>
          <Text variant="caption" color="muted">
            {t('home.bank', { version, date: publishedAt })}
          </Text>
        </View>
        {!isCramped && <Icon name="expand" />}
      </TappableCard>
      <IconButton
        testID="open-settings"
        icon="settings"
        label={t('settings.title')}
        onLand={() => stack.preload('Settings')}
        onPress={() => stack.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.gap },
  stacked: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  wide: { minWidth: '100%' },
  switcher: {
    flex: 1,
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
});
