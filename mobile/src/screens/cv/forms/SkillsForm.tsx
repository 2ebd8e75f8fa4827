import type { CatalogItem } from '@jobfinch/core/api';
import { MAX_SKILL_COUNT } from '@jobfinch/core/cv';
import { formatCount, joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionForm } from './SectionForm';
import { SkillOptions } from './SkillOptions';
import { SkillSearch } from './SkillSearch';
import type { SectionFormProps } from './useCvForm';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { FieldError } from '../../../components/TextField';
import { useJob } from '../../../data/jobs';
import { useCvDraft } from '../../../stores/cvDraft';
import { spacing } from '../../../theme';
import { SkillChips } from '../SkillChips';
import { useFinishEditing } from '../useFinishEditing';

function JobSkillOptions({ jobId, cvSkills }: { jobId: number; cvSkills: CatalogItem[] }): ReactElement | null {
  const skills = useJob(jobId).data?.skills;
  if (!skills?.length) return null;
  return (
    <View style={styles.section}>
      <SectionHeader variant="cardTitle" title="This job asks for" />
      <SkillOptions label="Skills of this job" skills={skills} cvSkills={cvSkills} />
    </View>
  );
}

export function SkillsForm({ cv, returnToJobId }: SectionFormProps): ReactElement {
  const finishEditing = useFinishEditing(returnToJobId);
  const problems = useCvDraft((draft) => draft?.problems)?.filter(({ location }) => location.section === 'skills');
  const remainingCount = cv.requiredSkillCount - cv.skills.length;
  return (
    <SectionForm finishForm={finishEditing}>
      <SkillSearch cvSkills={cv.skills} />
      {returnToJobId !== undefined && <JobSkillOptions jobId={returnToJobId} cvSkills={cv.skills} />}
      <View style={styles.section}>
        <SectionHeader variant="cardTitle" title={`Your skills · ${cv.skills.length} of ${MAX_SKILL_COUNT}`} />
        {problems?.map(({ subject = '', message }) => (
          <FieldError key={subject} message={joinFacts(subject, message)} />
        ))}
        <SkillChips skills={cv.skills} isHighlighted />
        <Text variant="caption" color="muted">
          {remainingCount > 0 &&
            `Add at least ${formatCount(remainingCount, cv.skills.length ? 'more skill' : 'skill')}. `}
          Tools, techniques and licences all count, and each one helps us match you to jobs.
        </Text>
      </View>
    </SectionForm>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
