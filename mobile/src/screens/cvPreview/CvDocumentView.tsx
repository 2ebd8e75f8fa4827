import type { CvSnapshot } from '@jobfinch/core/api';
import { renderCvHtml } from '@jobfinch/core/cvDocument';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { usePhotoDataUri } from '../../data/photos';
import { useServices } from '../../services';
import { useCvTemplateStore } from '../../stores/cvTemplate';
import { createStyles, lightTheme, radius, spacing } from '../../theme';

/** `cv` in the selected template. The view fills its parent and scrolls by itself. */
export function CvDocumentView({ cv }: { cv: CvSnapshot }): ReactElement {
  const styles = useStyles();
  const { WebView } = useServices();
  const template = useCvTemplateStore((state) => state.template);
  const photoUri = usePhotoDataUri(cv.photoUrl).data;
  const source = useMemo(() => ({ html: renderCvHtml(cv, template, photoUri) }), [cv, template, photoUri]);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <ErrorState subject="the preview" error={null} onRetry={() => setHasFailed(false)} />;
  return (
    <View style={styles.page}>
      <WebView source={source} accessibilityLabel="CV document" onError={() => setHasFailed(true)} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    flex: 1,
    marginHorizontal: spacing.page,
    marginBottom: spacing.gap,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: lightTheme.colors.surface,
  },
}));
