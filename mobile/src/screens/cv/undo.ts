import type { CatalogItem } from '@jobfinch/core/api';
import { addSkill, removeSkill } from '@jobfinch/core/cv';

import { showToast } from '../../components/toast';
import { editCv } from '../../data/cv';
import { getUserId } from '../../stores/session';

export function showUndoToast(title: string, restoreItem: () => void): void {
  const userId = getUserId();
  // A toast can outlive the session, and the item must not be restored into another account.
  const onPress = (): void => (getUserId() === userId ? restoreItem() : undefined);
  showToast({ tone: 'info', title, action: { label: 'Undo', onPress } });
}

export function removeSkillWithUndo(skill: CatalogItem, index: number): void {
  editCv((cv) => removeSkill(cv, skill.id));
  showUndoToast(`${skill.name} removed`, () => editCv((cv) => addSkill(cv, skill, index)));
}
