import type { CatalogItem, JobDetail } from '@jobfinch/core/api';
import { removeSkill } from '@jobfinch/core/cv';
import { describeSkillCoverage, describeTrainingStart, groupSkillsByTraining } from '@jobfinch/core/matching';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkillsCard } from './SkillsCard';
import { Chip, ChipGroup } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { editCv, useAddCvSkill, useCv } from '../../data/cv';
import { useSkillGap } from '../../data/matches';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

const COLLAPSED_SKILL_COUNT = 4;
const MAX_TRAINING_COUNT = 2;

/** Compares a job's skills with the CV draft, so that an added skill shows at once and offline. */
export function SkillGapCard({ job }: { job: JobDetail }): ReactElement | null {
  const { data: cv } = useCv();
  if (job.skills.length === 0) return null;
  if (!cv) return <SkillsCard title="Skills" skills={job.skills} />;

  const cvSkillIds = new Set(cv.skills.map((skill) => skill.id));
  const sharedSkills = job.skills.filter((skill) => cvSkillIds.has(skill.id));
  const missingSkills = job.skills.filter((skill) => !cvSkillIds.has(skill.id));
  return (
    <SkillsCard title={describeSkillCoverage(sharedSkills.length, job.skills.length)} skills={sharedSkills}>
      {missingSkills.length > 0 && (
        <>
          <MissingSkills skills={missingSkills} />
          <TrainingLinks jobId={job.id} cvSkillIds={cvSkillIds} />
        </>
      )}
    </SkillsCard>
  );
}

function MissingSkills({ skills }: { skills: CatalogItem[] }): ReactElement {
  const addCvSkill = useAddCvSkill();
  const [isExpanded, setIsExpanded] = useState(false);
  // A "1 more" chip would take as much space as the skill that it hides.
  const isCollapsed = !isExpanded && skills.length > COLLAPSED_SKILL_COUNT + 1;
  const visibleSkills = isCollapsed ? skills.slice(0, COLLAPSED_SKILL_COUNT) : skills;
  const hiddenCount = skills.length - visibleSkills.length;

  function addSkill(skill: CatalogItem): void {
    if (!addCvSkill(skill)) return;
    playSelectionHaptic();
    showToast({
      tone: 'success',
      title: `${skill.name} added to your CV`,
      action: { label: 'Undo', onPress: () => editCv((cv) => removeSkill(cv, skill.id)) },
    });
  }

  return (
    <View style={styles.missingSkills}>
      <Text variant="caption" color="muted">
        {skills.length === 1 ? 'Have this skill?' : 'Have one of these?'} Add it to your CV.
      </Text>
      <ChipGroup label="Skills not on your CV">
        {visibleSkills.map((skill) => (
          <Chip
            key={skill.id}
            icon="add"
            label={skill.name}
            accessibilityLabel={`Add ${skill.name} to your CV`}
            onPress={() => addSkill(skill)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip label={`${hiddenCount} more`} trailingIcon="chevron-down" onPress={() => setIsExpanded(true)} />
        )}
      </ChipGroup>
    </View>
  );
}

function TrainingLinks({ jobId, cvSkillIds }: { jobId: number; cvSkillIds: Set<string> }): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: gap } = useSkillGap(jobId);
  // The server has not seen a skill that is only in the draft.
  const missingSkills = gap?.missingSkills.filter(({ skill }) => !cvSkillIds.has(skill.id)) ?? [];
  const offers = groupSkillsByTraining(missingSkills).slice(0, MAX_TRAINING_COUNT);
  if (offers.length === 0) return null;
  return (
    <View style={styles.trainings}>
      {offers.map(({ training, skillNames }) => (
        <Fragment key={training.id}>
          <Divider />
          <ListRow
            leading={<Icon name="school-outline" size={22} color="accent" />}
            title={`Learn ${skillNames.join(', ')}`}
            subtitle={describeTrainingStart(training)}
            onPress={() => navigation.navigate('TrainingDetail', { trainingId: training.id })}
          />
        </Fragment>
      ))}
    </View>
  );
}

// Chips and rows have their own padding, which the negative margins take from the card's.
const styles = StyleSheet.create({
  missingSkills: { gap: spacing.xs, marginBottom: -spacing.xs },
  trainings: { marginTop: 2, marginBottom: -10 },
});
