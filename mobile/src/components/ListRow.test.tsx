import { render, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './ListRow';

// The query alone would also accept `aria-label`, which the native switch ignores.
it('names a switch through accessibilityLabel', () => {
  render(<SwitchRow title="Email updates" isOn onChange={jest.fn()} />);

  expect(screen.getByLabelText('Email updates')).toHaveProp('accessibilityLabel', 'Email updates');
});

it('centres a switch vertically in its row', () => {
  render(<SwitchRow title="Email updates" isOn onChange={jest.fn()} />);

  expect(screen.getByLabelText('Email updates')).toHaveStyle({ alignSelf: 'center' });
});

it('toggles on a press of the row’s title', async () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Email updates" isOn onChange={onChange} />);

  await userEvent.press(screen.getByText('Email updates'));

  expect(onChange.mock.calls).toEqual([[false]]);
});
