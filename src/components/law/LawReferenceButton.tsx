import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cite, type LawReference } from '../../domain/law/law';
import { layout } from '../../theme/layout';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Tappable } from '../ui/Tappable';

interface Props {
  law: LawReference;
  label?: string;
  detail?: string;
  testID?: string;
  onOpen(law: LawReference): void;
}

export function LawReferenceButton({
  law,
  label,
  detail,
  testID = 'law-reference',
  onOpen,
}: Props): ReactElement {
  const { isCramped } = useTheme();
  return (
    <Tappable
      testID={testID}
      onPress={() => onOpen(law)}
      style={[layout.tightRow, useStyles().reference]}
    >
      {!isCramped && <Icon name="law" />}
      <View style={layout.fill}>
        <Label label={label ?? cite(law)} detail={detail ?? law.provision?.title} />
      </View>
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
