import type { CatalogItem } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { removeSkillWithUndo } from './undo';
import { Chip, ChipGroup } from '../../components/Chip';

/** `isHighlighted` sets the CV's skills apart from suggested ones on the same screen. */
export function SkillChips({
  skills,
  isHighlighted,
}: {
  skills: CatalogItem[];
  isHighlighted?: boolean;
}): ReactElement {
  return (
    <ChipGroup label="Your skills">
      {skills.map((skill, index) => (
        <Chip
          key={skill.id}
          label={skill.name}
          accessibilityLabel={`Remove ${skill.name}`}
          trailingIcon="close"
          isSelected={isHighlighted}
          onPress={() => removeSkillWithUndo(skill, index)}
        />
      ))}
    </ChipGroup>
  );
}
