import { CoverLetterEditorScreen } from './CoverLetterEditorScreen';
import { CoverLettersScreen } from './CoverLettersScreen';
import { Stack } from '../../navigation/stack';

export type LettersParamList = {
  CoverLetters: undefined;
  /** Without `letterId` and `draftKey`, the editor starts a new letter with `suggestedTitle`. */
  CoverLetterEditor:
    { letterId?: number; draftKey?: string; suggestedTitle?: string; returnToJobId?: number } | undefined;
};

export const lettersRoutes = (
  <Stack.Group>
    <Stack.Screen name="CoverLetters" component={CoverLettersScreen} options={{ title: 'Cover letters' }} />
    <Stack.Screen name="CoverLetterEditor" component={CoverLetterEditorScreen} options={{ title: 'Cover letter' }} />
  </Stack.Group>
);
