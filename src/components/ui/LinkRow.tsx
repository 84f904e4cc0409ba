import type { ReactElement } from 'react';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { Label, type LabelProps } from './Label';
import { LinkCard } from './LinkCard';

interface Props extends LabelProps {
  testID: string;
  icon: IconName;
  onPress(): void;
}

/** A card that names where it leads, beside an icon. */
export function LinkRow({ icon, label, detail, ...rest }: Props): ReactElement {
  return (
    <LinkCard {...rest} leading={<Icon name={icon} size={24} />}>
      <Label label={label} detail={detail} />
    </LinkCard>
  );
}
