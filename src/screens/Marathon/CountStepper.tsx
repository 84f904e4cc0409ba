import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';

const LEAP = 10;

interface Props {
  count: number;
  /** May be given any number: the owner of the count clamps it. */
  onChange(count: number): void;
}

export function CountStepper({ count, onChange }: Props): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const disabled = count === 0;
  const step = {
    disabled,
    color: disabled ? 'outline' : 'text',

    style: styles.step,
  } as const;
  const shortcuts = [
    { id: 'count-less-10', label: `−${LEAP}`, target: count - LEAP },
    { id: 'count-more-10', label: `+${LEAP}`, target: count + LEAP },
    { id: 'count-max', label: t('marathon.everything'), target: Infinity },
  ];
  return (
    <>
      <View style={layout.spread}>
        <Text variant="label" style={layout.shrink}>
          {t('marathon.count')}
        </Text>
        <View style={layout.tightRow}>
          <IconButton
            testID="count-less"
            icon="minus"
            label={t('marathon.fewer')}
            onPress={() => onChange(count - 1)}
            {...step}
          />
          <Text testID="count" variant="heading" style={styles.count}>
            {count}
          </Text>
          <IconButton
            testID="count-more"
            icon="plus"
            label={t('marathon.more')}
            onPress={() => onChange(count + 1)}
            {...step}
          />
        </View>
      </View>
      <View style={layout.tightRow}>
        {shortcuts.map(({ id, label, target }) => (
          <Button
            key={id}
            testID={id}
            kind="secondary"
            isSmall
            label={label}
            disabled={disabled}
            onPress={() => onChange(target)}
            style={layout.grow}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  step: { borderRadius: radius.md, borderWidth: 1, borderColor: colors.line },
  count: { minWidth: space.xxl, textAlign: 'center' },
}));
