import { Stack } from '../../navigation/stack';

export type CvParamList = {
  CvEditor: { item?: string; returnToJobId?: number } | undefined;
};

export const cvRoutes = <Stack.Group>{null}</Stack.Group>;
