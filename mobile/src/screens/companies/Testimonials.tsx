import type { Testimonial } from '@jobfinch/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompanySection } from './CompanySection';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const COLLAPSED_TESTIMONIAL_COUNT = 2;

export function Testimonials({ testimonials }: { testimonials: Testimonial[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTestimonials = isExpanded ? testimonials : testimonials.slice(0, COLLAPSED_TESTIMONIAL_COUNT);
  const expandAction = { label: `Read all ${testimonials.length}`, onPress: () => setIsExpanded(true) };
  return (
    <CompanySection
      title="What people say"
      action={visibleTestimonials.length < testimonials.length ? expandAction : undefined}
    >
      {visibleTestimonials.map(({ quote, authorRole }, index) => (
        <Card key={index} style={styles.testimonial}>
          <Text>“{quote}”</Text>
          <Text variant="caption" color="muted">
            {authorRole}
          </Text>
        </Card>
      ))}
    </CompanySection>
  );
}

const styles = StyleSheet.create({ testimonial: { gap: spacing.xs } });
