import { act, fireEvent, render, screen } from '@testing-library/react-native';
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
        isFetchNextPageError: false,
        isRefetchError: false,
        fetchNextPage: jest.fn(),
        refetch: jest.fn(),
      }}
      subject="jobs"
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>No jobs</Text>}
    />
  );
}

/** The sizes that the test set-up reports to FlashList. */
const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 900;

function buildTitles(rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, index) => `Job ${index}`);
}

function getMountedTitles(): string[] {
  return screen.getAllByText(/^Job/).map((row) => row.props.children);
}

function scrollToOffset(offset: number): void {
  fireEvent.scroll(screen.getByText('That’s everything.'), { nativeEvent: { contentOffset: { x: 0, y: offset } } });
  act(() => jest.runOnlyPendingTimers());
}

// FlashList derives the scroll velocity, and from it the rows to mount, from the clock.
jest.useFakeTimers();

it('keeps fewer than 30 rows mounted while scrolling through 2,000', () => {
  const titles = buildTitles(2000);
  render(<TitleList titles={titles} />);
  const mountedTitlesByStep: string[][] = [];

  for (let offset = 0; offset < titles.length * ROW_HEIGHT; offset += VIEWPORT_HEIGHT) {
    scrollToOffset(offset);
    mountedTitlesByStep.push(getMountedTitles());
  }

  expect(new Set(mountedTitlesByStep.flat()).size).toBe(titles.length);
  expect(Math.max(...mountedTitlesByStep.map((mountedTitles) => mountedTitles.length))).toBeLessThan(30);
});

it('shows the remaining rows when a scrolled list shrinks', () => {
  const titles = buildTitles(40);
  render(<TitleList titles={titles} />);
  scrollToOffset(26 * ROW_HEIGHT);

  screen.rerender(<TitleList titles={titles.filter((_, index) => index % 2 === 0)} />);

  expect(screen.getByText('Job 38')).toBeOnTheScreen();
});

it('ignores a layout event that arrives after its row was removed', async () => {
  render(<TitleList titles={['Analyst', 'Nurse']} />);
  let cell = await screen.findByText('Nurse');
  while (!cell.props.onLayout && cell.parent) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(<TitleList titles={['Analyst']} />);

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 100, width: 400, height: 100 } } })).not.toThrow();
});
