import { useState, type ReactElement } from 'react';

import { RemovableChip } from './RemovableChip';
import { Button } from '../../components/Button';
import { CatalogChips } from '../../components/CatalogChips';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldGroup } from '../../components/FieldGroup';
import { Sheet } from '../../components/Sheet';
import { useCatalog, type ListedCatalog } from '../../data/catalog';

/** The selected entries of a catalog, and a chip that opens a sheet with all of them. */
export function CatalogField({
  label,
  ...selection
}: {
  label: string;
  catalog: ListedCatalog;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}): ReactElement {
  const { catalog, selectedIds, onChange } = selection;
  const { data: items } = useCatalog(catalog);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <FieldGroup label={label}>
      <ChipGroup label={label}>
        {selectedIds.map((id) => (
          <RemovableChip
            key={id}
            label={items?.find((item) => item.id === id)?.name ?? '…'}
            onRemove={() => onChange(selectedIds.filter((otherId) => otherId !== id))}
          />
        ))}
        <Chip label={`Add ${label.toLowerCase()}`} trailingIcon="add" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      <Sheet
        isOpen={isSheetOpen}
        isFullHeight
        onClose={closeSheet}
        title={label}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <CatalogChips title="Choose one or more" titleVariant="label" isExpanded {...selection} />
      </Sheet>
    </FieldGroup>
  );
}
