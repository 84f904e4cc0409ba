import type { ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { Label, type LabelProps } from '../../components/ui/Label';
import { LinkCard } from '../../components/ui/LinkCard';
import type { IconName } from '../../theme/icons';

interface Props extends LabelProps {
  testID: string;
  icon: IconName;
  onPress(): void;
}

export function SettingRow({ icon, label, detail, ...rest }: Props): ReactElement {
  return (
    <LinkCard {...rest} leading={<Icon name={icon} size={24} />}>
      <Label label={label} detail={detail} />
    </LinkCard>
  );
}
