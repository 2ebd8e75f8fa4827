import { CvPreviewScreen } from './CvPreviewScreen';
import { Stack } from '../../navigation/stack';

export type CvPreviewParamList = {
  CvPreview: undefined;
};

export const cvPreviewRoutes = (
  <Stack.Group>
    <Stack.Screen name="CvPreview" component={CvPreviewScreen} options={{ title: 'CV preview' }} />
  </Stack.Group>
);
