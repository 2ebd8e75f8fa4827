import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('calls onPress without the press event', () => {
  const onPress = jest.fn();
  render(<Button label="Send" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each([{ isBusy: true }, { isDisabled: true }])('ignores a press with %j', (stateProps) => {
  const onPress = jest.fn();
  render(<Button label="Send" onPress={onPress} {...stateProps} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress).not.toHaveBeenCalled();
});
