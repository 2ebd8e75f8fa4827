import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from '../screens/account/routes';
import type { AlertsParamList } from '../screens/alerts/routes';
import type { ApplicationsParamList } from '../screens/applications/routes';
import type { CompaniesParamList } from '../screens/companies/routes';
import type { CvParamList } from '../screens/cv/routes';
import type { CvImportParamList } from '../screens/cvImport/routes';
import type { CvPreviewParamList } from '../screens/cvPreview/routes';
import type { JobsParamList } from '../screens/jobs/routes';
import type { LettersParamList } from '../screens/letters/routes';
import type { MatchesParamList } from '../screens/matches/routes';
import type { SubscriptionsParamList } from '../screens/subscriptions/routes';
import type { TrainingsParamList } from '../screens/trainings/routes';

export type ActivitySegment = 'applications' | 'saved' | 'alerts';

export type TabParamList = {
  Jobs: undefined;
  Companies: undefined;
  Trainings: undefined;
  Activity: { segment?: ActivitySegment } | undefined;
  Profile: undefined;
};

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  AlertsParamList &
  ApplicationsParamList &
  CompaniesParamList &
  CvParamList &
  CvImportParamList &
  CvPreviewParamList &
  JobsParamList &
  LettersParamList &
  MatchesParamList &
  SubscriptionsParamList &
  TrainingsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;
