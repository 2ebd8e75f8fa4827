import { Stack } from '../../navigation/stack';

export type CvImportParamList = {
  CvImport: { returnToJobId?: number } | undefined;
};

export const cvImportRoutes = <Stack.Group>{null}</Stack.Group>;
