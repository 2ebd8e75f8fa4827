import { render, screen } from '@testing-library/react-native';

import { typography } from '../theme';
import { Text } from './Text';

it('applies the line height of its variant', () => {
  render(<Text>Saved</Text>);

  expect(screen.getByText('Saved')).toHaveStyle({ lineHeight: typography.body.lineHeight });
});

it('omits the line height if adjustsFontSizeToFit is set', () => {
  render(<Text adjustsFontSizeToFit>Saved</Text>);

  expect(screen.getByText('Saved')).not.toHaveStyle({ lineHeight: typography.body.lineHeight });
});
