import { Stack } from '../../navigation/stack';

export type CvPreviewParamList = {
  CvPreview: undefined;
};

export const cvPreviewRoutes = <Stack.Group>{null}</Stack.Group>;
