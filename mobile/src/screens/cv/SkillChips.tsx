import type { CatalogItem } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { removeSkillWithUndo } from './undo';
import { Chip, ChipGroup } from '../../components/Chip';

export function SkillChips({ skills }: { skills: CatalogItem[] }): ReactElement {
  return (
    <ChipGroup label="Your skills">
      {skills.map((skill, index) => (
        <Chip
          key={skill.id}
          label={skill.name}
          accessibilityLabel={`Remove ${skill.name}`}
          trailingIcon="close"
          onPress={() => removeSkillWithUndo(skill, index)}
        />
      ))}
    </ChipGroup>
  );
}
