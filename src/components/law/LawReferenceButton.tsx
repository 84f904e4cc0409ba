import type { ReactElement } from 'react';
import { cite, type LawReference } from '../../domain/law/law';
import { layout } from '../../theme/layout';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  law: LawReference;
  label?: string;
  onOpen(law: LawReference): void;
}

export function LawReferenceButton({ law, label = cite(law), onOpen }: Props): ReactElement {
  const { isCramped } = useTheme();
  return (
    <Tappable
      testID="law-reference"
      onPress={() => onOpen(law)}
      style={[layout.tightRow, useStyles().reference]}
    >
      {!isCramped && <Icon name="law" />}
      <Text variant="label" style={layout.fill}>
        {label}
        {law.provision && <Text variant="caption" color="muted">{`\n${law.provision.title}`}</Text>}
      </Text>
      <Icon name="forward" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  reference: {
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.highlightLine,
    backgroundColor: colors.highlight,
  },
}));
