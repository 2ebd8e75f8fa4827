import type { SupportTopic } from '@jobfinch/core/api';

import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ContactScreen } from './ContactScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignInScreen } from './SignInScreen';
import { StoredDataScreen } from './StoredDataScreen';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../navigation/stack';

export type AccountParamList = {
  SignIn: undefined;
  Settings: undefined;
  ChangeEmail: undefined;
  StoredData: undefined;
  DeleteAccount: undefined;
  Contact: { topic?: SupportTopic; body?: string } | undefined;
};

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={({ navigation }) => ({
        animation: 'slide_from_bottom',
        headerLeft: () => <IconButton icon="close" label="Close" onPress={navigation.goBack} />,
      })}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="StoredData" component={StoredDataScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Contact" component={ContactScreen} options={{ title: 'Contact us' }} />
  </Stack.Group>
);
