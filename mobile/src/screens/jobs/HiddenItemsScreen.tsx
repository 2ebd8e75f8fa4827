import type { HiddenItemSummary } from '@jobfinch/core/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompanyLogo } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowGroup } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SkeletonGroup } from '../../components/Skeleton';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useHiddenItems } from '../../data/hiddenItems';
import { useHideToggle, type HideTarget } from '../../hooks/useHideToggle';
import type { RootScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { SignInGate } from '../account/SignInGate';

function HiddenRow({ target }: { target: HideTarget }): ReactElement {
  const navigation = useAppNavigation();
  const { showItem, isPending } = useHideToggle(target);
  const job = 'job' in target ? target.job : null;
  const company = 'job' in target ? target.job.company : target.company;
  const title = job?.title ?? company.name;
  return (
    <RowGroup>
      <ListRow
        leading={<CompanyLogo company={company} size={40} />}
        title={title}
        subtitle={job ? company.name : 'All its jobs'}
        onPress={() =>
          job
            ? navigation.navigate('JobDetail', { jobId: job.id })
            : navigation.navigate('CompanyDetail', { companyId: company.id })
        }
        control={
          <Button
            variant="link"
            size="small"
            label="Show"
            accessibilityLabel={`Show ${title} again`}
            isBusy={isPending}
            onPress={showItem}
            style={styles.showButton}
          />
        }
      />
    </RowGroup>
  );
}

function renderHiddenItem({ item: { id, job, company } }: { item: HiddenItemSummary }): ReactElement | null {
  const target = job ? { job } : company && { company };
  // The key prevents recycling: a row's Undo must keep its own kind of target after the row has gone.
  return target && <HiddenRow key={id} target={target} />;
}

export function HiddenItemsScreen({ navigation }: RootScreenProps<'HiddenItems'>): ReactElement {
  const hiddenItems = useHiddenItems();
  return (
    <SignInGate action="see what you hid">
      <PagedList
        query={hiddenItems}
        subject="what you hid"
        renderItem={renderHiddenItem}
        skeleton={
          <SkeletonGroup>
            {Array.from({ length: 3 }, (_, index) => (
              <SkeletonRows key={index} count={1} hasSubtitles />
            ))}
          </SkeletonGroup>
        }
        endText="These stay out of your lists, matches and alerts."
        empty={
          <EmptyState
            icon="eye-off"
            title="Nothing hidden"
            message="Jobs and companies you hide appear here, and stay out of your lists and alerts."
            action={{ label: 'Browse jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
          />
        }
      />
    </SignInGate>
  );
}

// The negative margin aligns the label with the card's padding.
const styles = StyleSheet.create({ showButton: { marginRight: -spacing.sm } });
