import { Stack } from '../../navigation/stack';

export type LettersParamList = {
  CoverLetters: undefined;
  CoverLetterEditor: { letterId?: number; returnToJobId?: number } | undefined;
};

export const lettersRoutes = <Stack.Group>{null}</Stack.Group>;
