import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useUnreadCount } from '../data/notifications';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { CompaniesScreen } from '../screens/companies/CompaniesScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { TrainingsScreen } from '../screens/trainings/TrainingsScreen';
import { createStyles, fonts, typography, useTheme } from '../theme';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(
  title: string,
  icon: 'briefcase' | 'business' | 'school' | 'pulse' | 'person-circle',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={25} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

function getUnreadOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `My Activity, ${unreadCount} unread`,
  };
}

export function Tabs(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        // Five scaled labels do not fit; iOS shows the large content viewer on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Jobs" component={JobsScreen} options={getTabOptions('Jobs', 'briefcase')} />
      <Tab.Screen name="Companies" component={CompaniesScreen} options={getTabOptions('Companies', 'business')} />
      <Tab.Screen name="Trainings" component={TrainingsScreen} options={getTabOptions('Trainings', 'school')} />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ ...getTabOptions('My Activity', 'pulse'), ...getUnreadOptions(unreadCount) }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={getTabOptions('Profile', 'person-circle')} />
    </Tab.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The negative margin cancels the item's padding, so that "Companies" fits at 320 points.
  label: { ...typography.tabLabel, marginHorizontal: -5, maxWidth: 80 },
  badge: { fontFamily: fonts.semibold, fontSize: 11, color: colors.onAccent, backgroundColor: colors.accent },
}));
