import { render, screen } from '@testing-library/react-native';

import { LabelledView } from './LabelledView';

it('is exempt from view flattening', () => {
  render(<LabelledView label="Unread">{null}</LabelledView>);

  expect(screen.getByLabelText('Unread')).toHaveProp('collapsable', false);
});

it('replaces the native view when the label is removed', () => {
  render(<LabelledView label="Unread">{null}</LabelledView>);
  const labelledView = screen.root;

  screen.rerender(<LabelledView label={undefined}>{null}</LabelledView>);

  expect(screen.root === labelledView).toBe(false);
});
