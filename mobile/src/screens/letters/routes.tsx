import { Stack } from '../../navigation/stack';

export type LettersParamList = {
  CoverLetters: undefined;
  CoverLetterEditor: { letterId?: string; returnToJobId?: string } | undefined;
};

export const lettersRoutes = <Stack.Group>{null}</Stack.Group>;
