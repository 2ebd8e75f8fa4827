import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { IconButton } from '../components/IconButton';
import { SheetProvider } from '../components/SheetProvider';
import { ToastHost } from '../components/toast';
import { accountRoutes } from '../screens/account/routes';
import { alertsRoutes } from '../screens/alerts/routes';
import { applicationsRoutes } from '../screens/applications/routes';
import { companiesRoutes } from '../screens/companies/routes';
import { cvRoutes } from '../screens/cv/routes';
import { cvImportRoutes } from '../screens/cvImport/routes';
import { cvPreviewRoutes } from '../screens/cvPreview/routes';
import { jobsRoutes } from '../screens/jobs/routes';
import { lettersRoutes } from '../screens/letters/routes';
import { matchesRoutes } from '../screens/matches/routes';
import { subscriptionsRoutes } from '../screens/subscriptions/routes';
import { trainingsRoutes } from '../screens/trainings/routes';
import { fonts, typography, useTheme, type Theme } from '../theme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { Stack } from './stack';
import { Tabs } from './Tabs';

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

/** The screens, with sheets above them and toasts above both. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => 'Jobfinch' }}
    >
      <SheetProvider>
        <Stack.Navigator
          screenOptions={({ navigation }) => ({
            title: '',
            headerTitleAlign: 'center',
            headerShadowVisible: false,
            headerStyle: { backgroundColor: theme.colors.background },
            headerTitleStyle: { fontFamily: fonts.semibold, fontSize: typography.cardTitle.fontSize },
            headerBackVisible: false,
            // iOS 26 would draw a button's glass capsule around the save status, and around an empty `headerRight`.
            headerLeftBackgroundVisible: false,
            headerRightBackgroundVisible: false,
            headerLeft: () => <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />,
          })}
        >
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
          {accountRoutes}
          {alertsRoutes}
          {applicationsRoutes}
          {companiesRoutes}
          {cvRoutes}
          {cvImportRoutes}
          {cvPreviewRoutes}
          {jobsRoutes}
          {lettersRoutes}
          {matchesRoutes}
          {subscriptionsRoutes}
          {trainingsRoutes}
        </Stack.Navigator>
      </SheetProvider>

      <ToastHost />
    </NavigationContainer>
  );
}
