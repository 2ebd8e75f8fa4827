import { render, screen } from '@testing-library/react-native';

import { LabelledView } from './LabelledView';

it('is exempt from view flattening', () => {
  render(<LabelledView label="Unread">{null}</LabelledView>);

  expect(screen.getByLabelText('Unread')).toHaveProp('collapsable', false);
});
