import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../hooks/runtime';
import { useEntrance } from '../../hooks/useEntrance';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Scrim } from './Scrim';

interface Props {
  title: string;
  /** Takes the place of simply closing. */
  onDismiss?(): void;
  /** For a sheet that has gone deeper: returns to what it showed before. */
  onBack?(): void;
  children: ReactNode;
}

export function Sheet({ title, onDismiss, onBack, children }: Props): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const translateY = useEntrance(160).interpolate({
    inputRange: [0, 1],
    outputRange: [space.xxl, 0],
  });
  const dismiss = onDismiss ?? overlay.close;
  return (
    <Scrim holds="sheet" title={title} onDismiss={dismiss}>
      <Animated.View
        testID="sheet"
        style={[
          layout.column,
          styles.sheet,
          { paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          {onBack && (
            <IconButton
              testID="sheet-back"
              icon="back"
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Text role="heading" variant="header" style={layout.fill}>
            {title}
          </Text>
          <IconButton
            testID="close-sheet"
            icon="close"
            label={t('common.close')}
            onPress={dismiss}
          />
        </View>
        {children}
      </Animated.View>
    </Scrim>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  back: { marginLeft: -space.gap },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
}));
