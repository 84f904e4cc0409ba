import type { ReactElement } from 'react';
import type { IconName } from '../../theme/icons';
import { Icon } from '../Icon';
import { LinkCard } from '../LinkCard';
import { Text } from '../Text';

interface Props {
  testID: string;
  icon: IconName;
  label: string;
  detail?: string;
  onPress(): void;
}

export function SettingRow({ icon, label, detail, ...rest }: Props): ReactElement {
  return (
    <LinkCard {...rest} leading={<Icon name={icon} size={24} />}>
      <Text variant="label">{label}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </LinkCard>
  );
}
