import type { JobType } from '@jobfinch/core/api';
import { JOB_TYPE_LABELS } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from './Chip';
import { playSelectionHaptic } from './haptics';

export const JOB_TYPE_CHOICES = Object.entries(JOB_TYPE_LABELS).map(([id, name]) => ({ id: id as JobType, name }));

/** A multi-select with one checkbox chip for each choice. */
export function ChoiceChips<Id extends string>({
  label,
  choices,
  selectedIds,
  onChange,
}: {
  label: string;
  choices: readonly { id: Id; name: string }[];
  selectedIds: readonly Id[];
  onChange: (selectedIds: Id[]) => void;
}): ReactElement {
  function toggleChoice(id: Id): void {
    playSelectionHaptic();
    onChange(selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id]);
  }

  return (
    <ChipGroup label={label}>
      {choices.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleChoice(id)}
        />
      ))}
    </ChipGroup>
  );
}
