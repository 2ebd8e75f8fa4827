import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { PagedList } from './PagedList';
import { Text } from './Text';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useScrollToTop: jest.fn(),
}));

function TitleList({ titles }: { titles: string[] }): ReactElement {
  return (
    <PagedList
      query={{
        data: { pages: [{ items: titles }] },
        dataUpdatedAt: 1,
        error: null,
        fetchStatus: 'idle',
        hasNextPage: false,
        isFetchingNextPage: false,
        isFetchNextPageError: false,
        isRefetchError: false,
        fetchNextPage: jest.fn(),
        refetch: jest.fn(),
      }}
      subject="jobs"
      renderItem={({ item }) => <Text>{item}</Text>}
      getKey={(title) => title}
      empty={<Text>No jobs</Text>}
    />
  );
}

it('ignores a layout event that arrives after its row was removed', async () => {
  render(<TitleList titles={['Analyst', 'Nurse']} />);
  let cell = await screen.findByText('Nurse');
  while (!cell.props.onLayout && cell.parent) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(<TitleList titles={['Analyst']} />);

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 100, width: 400, height: 100 } } })).not.toThrow();
});
