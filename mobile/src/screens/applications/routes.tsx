import { ApplicationDetailScreen } from './ApplicationDetailScreen';
import { NoteEditorScreen } from './NoteEditorScreen';
import { SentCvScreen, SentLetterScreen } from './SentDocumentScreens';
import { Stack } from '../../navigation/stack';

export type ApplicationsParamList = {
  ApplicationDetail: { applicationId: number };
  ApplicationNote: { applicationId: number };
  SentCv: { applicationId: number };
  SentLetter: { applicationId: number };
};

export const applicationsRoutes = (
  <Stack.Group>
    <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} options={{ title: 'Application' }} />
    <Stack.Screen name="ApplicationNote" component={NoteEditorScreen} options={{ title: 'Private note' }} />
    <Stack.Screen name="SentCv" component={SentCvScreen} options={{ title: 'CV you sent' }} />
    <Stack.Screen name="SentLetter" component={SentLetterScreen} options={{ title: 'Cover letter you sent' }} />
  </Stack.Group>
);
