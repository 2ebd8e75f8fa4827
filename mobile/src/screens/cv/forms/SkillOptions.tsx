import type { CatalogItem } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '../../../components/Chip';
import { playSelectionHaptic } from '../../../components/haptics';
import { useAddCvSkill } from '../../../data/cv';
import { removeSkillWithUndo } from '../undo';

/** Offers `skills` as chips. Those in `cvSkills` are checked. */
export function SkillOptions({
  label,
  skills,
  cvSkills,
  onAdded,
}: {
  label: string;
  skills: CatalogItem[];
  cvSkills: CatalogItem[];
  onAdded?: () => void;
}): ReactElement {
  const addCvSkill = useAddCvSkill();
  const cvSkillIds = cvSkills.map(({ id }) => id);

  function toggleSkill(skill: CatalogItem): void {
    playSelectionHaptic();
    if (cvSkillIds.includes(skill.id)) removeSkillWithUndo(skill, cvSkillIds.indexOf(skill.id));
    else if (addCvSkill(skill)) onAdded?.();
  }

  return (
    <ChipGroup label={label}>
      {skills.map((skill) => (
        <Chip
          key={skill.id}
          role="checkbox"
          label={skill.name}
          trailingIcon="add"
          isSelected={cvSkillIds.includes(skill.id)}
          onPress={() => toggleSkill(skill)}
        />
      ))}
    </ChipGroup>
  );
}
