import type { ReactElement } from 'react';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  detail?: string;
}

/** A row's name, with an optional line under it. */
export function Label({ label, detail }: LabelProps): ReactElement {
  return (
    <>
      <Text variant="label">{label}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </>
  );
}
