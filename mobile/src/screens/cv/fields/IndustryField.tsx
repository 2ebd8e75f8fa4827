import type { CatalogItem, Experience } from '@jobfinch/core/api';
import { foldText } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { PickerField } from './PickerField';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { QueryPlaceholder } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { SkeletonCards } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useCatalog } from '../../../data/catalog';

const MIN_SEARCHABLE_COUNT = 30;

export function IndustryField({ control }: { control: Control<Experience> }): ReactElement {
  const { field, formState } = useController({ control, name: 'industry' });
  const query = useCatalog('industries');
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const isSearchable = (query.data?.length ?? 0) >= MIN_SEARCHABLE_COUNT;
  const industries = query.data?.filter(({ name }) => foldText(name).includes(foldText(searchText.trim())));

  function selectIndustry(industry: CatalogItem | null): void {
    field.onChange(industry);
    setIsOpen(false);
    setSearchText('');
  }

  return (
    <>
      <PickerField
        label="Industry"
        value={field.value?.name}
        placeholder="Optional"
        icon="chevron-down"
        error={formState.errors.industryId?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Industry"
        subtitle="We’ll suggest more jobs in the same field."
        isFullHeight={isSearchable}
        onClose={() => setIsOpen(false)}
        footer={field.value && <Button variant="secondary" label="Clear" onPress={() => selectIndustry(null)} />}
      >
        {isSearchable && (
          <SearchField label="Search industries" placeholder="Search" value={searchText} onChangeText={setSearchText} />
        )}
        {!industries && <QueryPlaceholder query={query} subject="industries" skeleton={<SkeletonCards count={1} />} />}
        {industries?.length === 0 && <Text color="muted">No industries match.</Text>}
        <ChipGroup label="Industries">
          {industries?.map((industry) => (
            <Chip
              key={industry.id}
              role="radio"
              label={industry.name}
              isSelected={industry.id === field.value?.id}
              onPress={() => selectIndustry(industry)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
