import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabLabel } from './TabLabel';
import type { TabParamList } from './types';
import { Icon } from '../components/Icon';
import { useUnreadCount } from '../data/notifications';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { CompaniesScreen } from '../screens/companies/CompaniesScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { TrainingsScreen } from '../screens/trainings/TrainingsScreen';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function formatBadge(unreadCount: number): string | undefined {
  if (unreadCount === 0) return undefined;
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}

function getTabOptions(
  title: string,
  icon: 'briefcase' | 'business' | 'school' | 'pulse' | 'person-circle',
  badge?: string,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: badge ? `${title}, ${badge} unread` : title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={25} color={focused ? 'accent' : 'muted'} />
    ),
    tabBarLabel: ({ focused }) => <TabLabel title={title} badge={badge} isFocused={focused} />,
  };
}

export function Tabs(): ReactElement {
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Jobs" component={JobsScreen} options={getTabOptions('Jobs', 'briefcase')} />
      <Tab.Screen name="Companies" component={CompaniesScreen} options={getTabOptions('Companies', 'business')} />
      <Tab.Screen name="Trainings" component={TrainingsScreen} options={getTabOptions('Trainings', 'school')} />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={getTabOptions('My Activity', 'pulse', formatBadge(unreadCount))}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={getTabOptions('Profile', 'person-circle')} />
    </Tab.Navigator>
  );
}
