import { Stack } from '../../navigation/stack';

export type CvParamList = {
  CvEditor: { item?: string; returnToJobId?: string } | undefined;
};

export const cvRoutes = <Stack.Group>{null}</Stack.Group>;
