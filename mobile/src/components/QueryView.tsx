import { formatTimeOrDate } from '@jobfinch/core/format';
import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { spacing } from '../theme';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { ScrollScreen } from './ScrollScreen';
import { SkeletonDetail } from './Skeleton';

/** The members that `useQuery` and `useInfiniteQuery` results share. */
export type QueryState<Data> = {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  fetchStatus: FetchStatus;
  isRefetchError: boolean;
  refetch: () => Promise<unknown>;
};

type QueryProps<Data> = {
  query: QueryState<Data>;
  /** Completes "Couldn’t load …" and "Offline. Showing … from 10:42": "jobs", "this job", "your CV". */
  subject: string;
};

/** What a query without data shows: offline, an error with Retry, or `skeleton`. */
export function QueryPlaceholder({
  query,
  subject,
  skeleton,
}: QueryProps<unknown> & { skeleton: ReactElement }): ReactElement {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="amber"
        title="No connection"
        message={`We’ll load ${subject} as soon as you’re back online.`}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState subject={subject} error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}

/** States the age of cached data that cannot be refreshed. Renders nothing otherwise. */
export function StaleDataBanner({
  query,
  subject,
  hasData = query.dataUpdatedAt > 0,
}: QueryProps<unknown> & {
  /** For data that a store persists: after a restart, its query has no `dataUpdatedAt`. */
  hasData?: boolean;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (!hasData || (isOnline && !query.isRefetchError)) return null;
  return (
    <View style={styles.banner}>
      {isOnline ? (
        <Banner
          tone="amber"
          icon="alert-circle-outline"
          message={`Couldn’t refresh. Showing ${subject} from ${formatTimeOrDate(query.dataUpdatedAt)}.`}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      ) : (
        <OfflineBanner subject={subject} updatedAt={query.dataUpdatedAt} />
      )}
    </View>
  );
}

/** A whole screen for one query. `children` usually returns a `ScrollScreen` or a `FormScreen`. */
export function QueryView<Data>({
  query,
  subject,
  skeleton = <SkeletonDetail />,
  children,
}: QueryProps<Data> & { skeleton?: ReactElement; children: (data: Data) => ReactNode }): ReactElement {
  if (query.data === undefined) {
    return (
      <ScrollScreen>
        <QueryPlaceholder query={query} subject={subject} skeleton={skeleton} />
      </ScrollScreen>
    );
  }
  return (
    <>
      <StaleDataBanner query={query} subject={subject} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: spacing.page, paddingVertical: spacing.xs } });
