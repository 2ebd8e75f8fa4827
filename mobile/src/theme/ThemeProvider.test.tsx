import { act, render, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { darkTheme } from './palettes';
import { ThemeProvider } from './ThemeProvider';
import { Text } from '../components/Text';
import { useAppearanceStore } from '../stores/appearance';

beforeEach(() => useAppearanceStore.setState({ appearance: 'light' }));

it('recolours text when the appearance changes', () => {
  render(<Text>Jobs</Text>, { wrapper: ThemeProvider });

  act(() => void useAppearanceStore.getState().setAppearance('dark'));

  expect(screen.getByText('Jobs')).toHaveStyle({ color: darkTheme.colors.text });
});

it('removes the native override when the appearance follows the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  render(<Text>Jobs</Text>, { wrapper: ThemeProvider });

  act(() => void useAppearanceStore.getState().setAppearance('system'));

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
