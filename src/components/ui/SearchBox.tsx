import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, size, space, typeScale } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  query: string;
  onChange(query: string): void;
  onFocus?(): void;
}

export function SearchBox({ label, query, onChange, onFocus }: Props): ReactElement {
  const { t } = useTexts();
  const { colors, isCramped } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.box}>
      <Icon name="search" color="muted" />
      <TextInput
        testID="search"
        aria-label={label}
        placeholder={isCramped ? t('common.search') : label}
        placeholderTextColor={colors.muted}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gap,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    color: colors.text,
    fontFamily: typeScale.small.fontFamily,
    fontSize: typeScale.small.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
