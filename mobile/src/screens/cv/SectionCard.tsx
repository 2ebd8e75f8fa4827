import type { Cv, CvSection } from '@jobfinch/core/api';
import {
  CV_SECTION_LABELS,
  getLanguageId,
  MAX_ENTRY_COUNT,
  summarizeEducation,
  summarizeExperience,
  summarizeLanguage,
  type CvLocation,
  type EntrySummary,
} from '@jobfinch/core/cv';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { locateNewEntry, isEntrySection } from './locations';
import { SkillChips } from './SkillChips';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { formatMissingItem } from '../../components/completenessItems';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

const SECTION_TEXTS: Record<CvSection, { actionLabel: string; prompt: string }> = {
  about: { actionLabel: 'Edit About', prompt: 'A few lines on what you do best.' },
  experience: { actionLabel: 'Add experience', prompt: 'Jobs, placements or volunteering.' },
  education: { actionLabel: 'Add education', prompt: 'School, college or a course.' },
  skills: { actionLabel: 'Add skills', prompt: 'We match you to jobs by these.' },
  languages: { actionLabel: 'Add language', prompt: 'What you speak, and how well.' },
};

function listEntries(cv: Cv, section: CvSection): (EntrySummary & { id: string })[] {
  switch (section) {
    case 'experience':
      return cv.experiences.map((entry) => ({ id: entry.id, ...summarizeExperience(entry) }));
    case 'education':
      return cv.educations.map((entry) => ({ id: entry.id, ...summarizeEducation(entry) }));
    case 'languages':
      return cv.languages.map((entry) => ({ id: getLanguageId(entry), ...summarizeLanguage(entry) }));
    default:
      return [];
  }
}

export function SectionCard({
  cv,
  section,
  onOpen,
}: {
  cv: Cv;
  section: CvSection;
  onOpen: (location: CvLocation) => void;
}): ReactElement {
  const { actionLabel, prompt } = SECTION_TEXTS[section];
  const entries = listEntries(cv, section);
  const aboutText = section === 'about' ? cv.about : '';
  const missingItem = cv.missingItems.find(({ item }) => item === (section === 'education' ? 'experience' : section));

  function openForm(): void {
    if (entries.length >= MAX_ENTRY_COUNT) {
      showToast({
        tone: 'info',
        title: `A section holds up to ${MAX_ENTRY_COUNT} entries`,
        message: 'Delete one first.',
      });
    } else {
      onOpen(isEntrySection(section) ? locateNewEntry(section) : { section });
    }
  }

  function renderPrompt(text: string): ReactElement {
    return (
      <Touchable onPress={openForm} style={styles.textRow}>
        <Text color="muted" style={styles.fill}>
          {text}
        </Text>
        {missingItem && <Badge tone="blue" label={`+${missingItem.points}`} />}
      </Touchable>
    );
  }

  function renderContent(): ReactNode {
    if (section === 'skills' && cv.skills.length > 0) {
      return (
        <>
          <View style={styles.skills}>
            <SkillChips skills={cv.skills} />
          </View>
          {cv.skills.length < cv.requiredSkillCount && renderPrompt(`${formatMissingItem(cv, 'skills')}.`)}
        </>
      );
    }
    if (entries.length > 0) {
      return entries.map(({ id, ...summary }) => (
        <ListRow key={id} {...summary} onPress={() => onOpen({ section, entryId: id })} />
      ));
    }
    if (aboutText) {
      return (
        <Touchable onPress={openForm} style={styles.textRow}>
          <Text numberOfLines={6} style={styles.fill}>
            {aboutText}
          </Text>
        </Touchable>
      );
    }
    return renderPrompt(prompt);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.fill}>
          {CV_SECTION_LABELS[section]}
        </Text>
        <IconButton
          icon={aboutText ? 'create-outline' : 'add-circle-outline'}
          label={actionLabel}
          color="accent"
          onPress={openForm}
        />
      </View>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -6 },
  fill: { flex: 1 },
  skills: { paddingVertical: 6 },
  textRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 6,
    paddingBottom: 10,
  },
});
