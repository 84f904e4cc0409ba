import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { TappableCard } from './Card';
import { Icon } from './Icon';
import { Label, type LabelProps } from './Label';

interface Props extends LabelProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  testID?: string;
}

export function CheckCard({ label, detail, isChecked, onChange, testID }: Props): ReactElement {
  return (
    <TappableCard
      testID={testID}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={layout.row}
    >
      <Icon
        name={isChecked ? 'boxChecked' : 'box'}
        color={isChecked ? 'success' : 'outline'}
        size={24}
      />
      <View style={layout.fill}>
        <Label label={label} detail={detail} />
      </View>
    </TappableCard>
  );
}
