import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { showToast, ToastHost } from './toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function showUndoToast(onPress = jest.fn()): void {
  render(<ToastHost />);
  act(() => showToast({ tone: 'info', title: 'Job hidden', action: { label: 'Undo', onPress } }));
}

it('runs the action of a toast', () => {
  const onPress = jest.fn();
  showUndoToast(onPress);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('unmounts the action when the toast expires', () => {
  showUndoToast();

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
