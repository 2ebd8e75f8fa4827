import { act, render, screen } from '@testing-library/react-native';

import { ResendCodeButton } from './ResendCodeButton';

jest.useFakeTimers();

test.each([
  [29, { name: 'Send a new code in 1 s', disabled: true }],
  [30, { name: 'Send a new code', disabled: false }],
])('after %i seconds the button is %j', (seconds, expected) => {
  render(<ResendCodeButton isBusy={false} onPress={jest.fn()} />);

  act(() => jest.advanceTimersByTime(seconds * 1000));

  expect(screen.getByRole('button', expected)).toBeOnTheScreen();
});
