import type { CatalogItem } from '@jobfinch/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useCv } from '../../data/cv';

/** Skill names, with a check mark on those of the user's CV. */
export function SkillsCard({
  title,
  skills,
  children,
}: {
  title: string;
  skills: CatalogItem[];
  children?: ReactNode;
}): ReactElement {
  const { data: cv } = useCv();
  const cvSkillIds = new Set(cv?.skills.map((skill) => skill.id));
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={title} />
      {skills.length > 0 && (
        <BadgeGroup>
          {skills.map(({ id, name }) => (
            <SkillBadge key={id} name={name} isOnCv={cvSkillIds.has(id)} />
          ))}
        </BadgeGroup>
      )}
      {children}
    </Card>
  );
}

function SkillBadge({ name, isOnCv }: { name: string; isOnCv: boolean }): ReactElement {
  if (!isOnCv) return <Badge label={name} />;
  return (
    <View accessible role="group" aria-label={`${name}, on your CV`} style={styles.badge}>
      <Badge tone="green" icon="checkmark" label={name} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '100%' } });
