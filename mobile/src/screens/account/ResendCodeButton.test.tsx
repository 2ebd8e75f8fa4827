import { act, render, screen } from '@testing-library/react-native';

import { ResendCodeButton } from './ResendCodeButton';

jest.useFakeTimers();

function renderAfterSeconds(seconds: number) {
  render(<ResendCodeButton isBusy={false} onPress={jest.fn()} />);
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

test('the countdown still shows after 29 seconds', () => {
  renderAfterSeconds(29);

  expect(screen.getByText('You can get a new code in 1 s')).toBeOnTheScreen();
});

test('the button appears after 30 seconds', () => {
  renderAfterSeconds(30);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
