import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Disc } from '../ui/Disc';
import { Text } from '../ui/Text';
import { Scrim } from './Scrim';

interface Props {
  icon: IconName;
  title: string;
  onDismiss(): void;
  /** They stay in sight while a long message scrolls. */
  buttons: ReactNode;
  children: ReactNode;
}

export function Dialog({ icon, title, onDismiss, buttons, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // A keyboard that was open before the dialog would cover its buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Scrim holds="dialog" title={title} onDismiss={onDismiss}>
      <View testID="dialog" style={[styles.dialog, { marginBottom: bottom + space.md }]}>
        <ScrollView
          alwaysBounceVertical={false}
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <View style={styles.icon}>
            <Disc icon={icon} />
          </View>
          <Text role="heading" variant="heading" style={layout.centredText}>
            {title}
          </Text>
          {children}
        </ScrollView>
        {buttons}
      </View>
    </Scrim>
  );
}

const useStyles = themedStyles(({ colors, isCramped }) => ({
  dialog: {
    flexShrink: 1,
    gap: space.md,
    padding: isCramped ? space.gap : space.lg,
    width: '90%',
    maxWidth: 400,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  content: { gap: space.md },
  icon: { alignItems: 'center', display: isCramped ? 'none' : 'flex' },
}));
