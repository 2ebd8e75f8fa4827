import { render, screen } from '@testing-library/react-native';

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
