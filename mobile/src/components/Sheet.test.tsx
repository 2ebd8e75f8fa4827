import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';

import { Sheet } from './Sheet';

type ParamList = { Owner: undefined; Other: undefined };

const Stack = createNativeStackNavigator<ParamList>();
const navigationRef = createNavigationContainerRef<ParamList>();

function OwnerScreen(): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet isOpen={isOpen} title="Filters" onClose={() => setIsOpen(false)} />;
}

function renderOpenSheet(): void {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Owner" component={OwnerScreen} />
        <Stack.Screen name="Other">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

it('closes from its Close button', () => {
  renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Filters')).toBeNull();
});

it('consumes the Android back press and closes', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderOpenSheet();
  const handleBackPress = addEventListener.mock.calls[0]?.[1] as () => boolean;

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.queryByText('Filters')).toBeNull();
});

it('is hidden only while another screen covers its own', () => {
  renderOpenSheet();

  act(() => navigationRef.navigate('Other'));
  expect(screen.queryByText('Filters', { includeHiddenElements: true })).toBeNull();

  act(() => navigationRef.goBack());
  expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});
