import { CvImportScreen } from './CvImportScreen';
import { Stack } from '../../navigation/stack';

export type CvImportParamList = {
  CvImport: { returnToJobId?: number } | undefined;
};

export const cvImportRoutes = (
  <Stack.Group>
    <Stack.Screen name="CvImport" component={CvImportScreen} options={{ title: 'Import CV' }} />
  </Stack.Group>
);
