import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';

export function RemovableChip({
  label,
  icon,
  onRemove,
}: {
  label: string;
  icon?: IconName;
  onRemove: () => void;
}): ReactElement {
  return (
    <Chip
      isSelected
      label={label}
      accessibilityLabel={`Remove ${label}`}
      icon={icon}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
