import type { CatalogItem } from '@jobfinch/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeGroup } from '../../components/Badge';
import { useCv } from '../../data/cv';

/** Skill names, with a check mark on those of the user's CV. */
export function SkillBadges({ skills }: { skills: CatalogItem[] }): ReactElement {
  const { data: cv } = useCv();
  return (
    <BadgeGroup>
      {skills.map(({ id, name }) =>
        cv?.skills.some((skill) => skill.id === id) ? (
          <View key={id} accessible role="group" aria-label={`${name}, on your CV`} style={styles.badge}>
            <Badge tone="green" icon="checkmark" label={name} />
          </View>
        ) : (
          <Badge key={id} label={name} />
        ),
      )}
    </BadgeGroup>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '100%' } });
