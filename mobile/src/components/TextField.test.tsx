import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { FormTextField, TextField } from './TextField';

it('hides the counter far from the limit', () => {
  render(<TextField label="Name" value="Maya" limit={10} />);

  expect(screen.queryByText('4 / 10')).toBeNull();
});

it('counts code points near the limit', () => {
  render(<TextField label="Name" value={'🎉'.repeat(8)} limit={10} />);

  expect(screen.getByText('8 / 10')).toBeVisible();
});

function NameForm(): ReactElement {
  const { control } = useForm<{ name: string }>({
    mode: 'onChange',
    resolver: ({ name }) => ({ values: {}, errors: { name: { type: 'min', message: `${name} is too short` } } }),
  });
  return <FormTextField control={control} name="name" label="Name" />;
}

it('shows the form error beside its field', async () => {
  render(<NameForm />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'M');

  expect(await screen.findByRole('alert')).toHaveTextContent('M is too short');
});

it('announces an error to screen readers', () => {
  render(<TextField label="Name" value="" error="Fill this in." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in.');
});
