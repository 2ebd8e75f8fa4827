import { Stack } from '../../navigation/stack';

export type AccountParamList = {
  SignIn: undefined;
  Settings: undefined;
  Contact:
    | { topic?: 'account' | 'application' | 'report_job' | 'suggest_skill' | 'feedback' | 'other'; body?: string }
    | undefined;
};

export const accountRoutes = <Stack.Group>{null}</Stack.Group>;
