import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LawChange } from '../../domain/bank/schema';
import { useTexts } from '../../i18n/texts';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  isCurrent?: boolean;
  children: string;
}

/** One side of a comparison between the old law and today's. */
export function Version({ label, isCurrent = false, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.version, isCurrent && styles.current]}>
      <Text variant="tag" color={isCurrent ? 'success' : 'muted'}>
        {label}
      </Text>
      <Text variant="small" color={isCurrent ? 'text' : 'muted'}>
        {children}
      </Text>
    </View>
  );
}

export function ThenAndNow({ change }: { change: LawChange }): ReactElement {
  const { t } = useTexts();
  return (
    <>
      <Tag kind="highlight">{t('law.since', { date: change.since })}</Tag>
      <Version label={t('law.before')}>{change.before}</Version>
      <Version label={t('law.now')} isCurrent>
        {change.now}
      </Version>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  version: { paddingLeft: space.sm, borderLeftWidth: 3, borderColor: colors.line },
  current: { borderColor: colors.success },
}));
