import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('Restart renders the children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const cause = { isPresent: true };
  function Content() {
    if (cause.isPresent) throw new Error('Render failed');
    return <Text>Jobs</Text>;
  }
  render(
    <ErrorBoundary onReset={() => (cause.isPresent = false)}>
      <Content />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Restart Jobfinch' }));

  expect(screen.getByText('Jobs')).toBeOnTheScreen();
});
