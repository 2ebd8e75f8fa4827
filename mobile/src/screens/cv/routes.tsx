import type { CompletenessItem } from '@jobfinch/core/api';
import type { CvLocation } from '@jobfinch/core/cv';

import { CvEditorScreen } from './CvEditorScreen';
import { CvSectionScreen } from './CvSectionScreen';
import { CvSyncIndicator } from './CvSyncIndicator';
import { ReorderScreen } from './ReorderScreen';
import { Stack } from '../../navigation/stack';

export type CvParamList = {
  CvEditor: { item?: CompletenessItem; returnToJobId?: number } | undefined;
  CvSection: { location: CvLocation; returnToJobId?: number };
  CvReorder: undefined;
};

export const cvRoutes = (
  <Stack.Group screenOptions={{ headerRight: () => <CvSyncIndicator /> }}>
    <Stack.Screen name="CvEditor" component={CvEditorScreen} options={{ title: 'My CV' }} />
    <Stack.Screen name="CvSection" component={CvSectionScreen} />
    <Stack.Screen name="CvReorder" component={ReorderScreen} options={{ title: 'Reorder' }} />
  </Stack.Group>
);
