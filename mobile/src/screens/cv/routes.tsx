import type { CompletenessItem } from '@jobfinch/core/api';

import { Stack } from '../../navigation/stack';

export type CvParamList = {
  CvEditor: { item?: CompletenessItem; returnToJobId?: number } | undefined;
};

export const cvRoutes = <Stack.Group>{null}</Stack.Group>;
