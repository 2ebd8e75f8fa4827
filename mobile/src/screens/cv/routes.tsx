import type { CompletenessItem } from '@jobfinch/core/api';
import type { CvLocation } from '@jobfinch/core/cv';

import { CvEditorScreen } from './CvEditorScreen';
import { CvSaveStatus } from './CvSaveStatus';
import { CvSectionScreen } from './CvSectionScreen';
import { ReorderScreen } from './ReorderScreen';
import { Stack } from '../../navigation/stack';

export type CvParamList = {
  CvEditor: { item?: CompletenessItem; returnToJobId?: number } | undefined;
  CvSection: { location: CvLocation; returnToJobId?: number };
  CvReorder: undefined;
};

export const cvRoutes = (
  <Stack.Group screenOptions={{ headerRight: () => <CvSaveStatus /> }}>
    <Stack.Screen name="CvEditor" component={CvEditorScreen} options={{ title: 'My CV' }} />
    <Stack.Screen name="CvSection" component={CvSectionScreen} />
    <Stack.Screen name="CvReorder" component={ReorderScreen} options={{ title: 'Reorder' }} />
  </Stack.Group>
);
