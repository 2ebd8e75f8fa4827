import type { CompanySummary } from '@jobfinch/core/api';
import { truncateText } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';

import { CompanyCard } from './CompanyCard';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { TabScreen } from '../../components/TabScreen';
import { useCompanies } from '../../data/companies';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';

function renderCompany({ item }: { item: CompanySummary }): ReactElement {
  return <CompanyCard company={item} />;
}

export function CompaniesScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedSearch(searchText);
  const query = useCompanies(searchQuery);
  return (
    <TabScreen
      icon="business"
      title="Companies"
      controls={
        <SearchField
          label="Search companies"
          placeholder="Name or industry"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        scrollResetKey={searchQuery}
        query={query}
        subject="companies"
        renderItem={renderCompany}
        endText={searchQuery ? 'That’s every company for this search.' : 'That’s every company.'}
        empty={
          searchQuery ? (
            <EmptyState
              icon="search"
              title="No companies found"
              message={`Nothing matches “${truncateText(searchQuery, 40)}”.`}
              action={{ label: 'Clear filters', onPress: () => setSearchText('') }}
            />
          ) : (
            <EmptyState
              icon="business"
              title="No companies yet"
              message="Employers appear here as soon as they join."
              action={{ label: 'Refresh', onPress: () => void query.refetch(), isBusy: query.isFetching }}
            />
          )
        }
      />
    </TabScreen>
  );
}
