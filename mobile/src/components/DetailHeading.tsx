import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardHeading } from './CardHeading';
import { Text } from './Text';
import { spacing } from '../theme';

/** About two lines beside the logo. */
const MAX_INLINE_TITLE_LENGTH = 36;
const MAX_LARGE_TITLE_LENGTH = 70;

/** The top of a job or training. A long title takes the full width, below `leading` and `byline`. */
export function DetailHeading({
  leading,
  title,
  byline,
}: {
  leading: ReactNode;
  title: string;
  byline: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTitleInline = title.length * fontScale <= MAX_INLINE_TITLE_LENGTH;
  const titleText = (
    <Text role="heading" selectable variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'heading'}>
      {title}
    </Text>
  );
  return (
    <View style={styles.heading}>
      <CardHeading leading={leading}>
        {isTitleInline && titleText}
        {byline}
      </CardHeading>
      {!isTitleInline && titleText}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.gap } });
