import { zEducationInput } from '@jobfinch/core/api';
import { getMonthName, parseCalendarDate } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';

import { PickerGrid } from './PickerGrid';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';

const YEARS_PER_PAGE = 12;
const MONTH_LABELS = Array.from({ length: 12 }, (_, index) => getMonthName(index + 1, 'short'));

type GridProps<Value> = { value: Value | null; onSelect: (value: Value) => void };

function isValidYear(year: number): boolean {
  return zEducationInput.shape.start.safeParse(year).success;
}

/** Pages of years, aligned so that one page ends with the current year. */
export function YearGrid({ value, onSelect }: GridProps<number>): ReactElement {
  const [lastYear, setLastYear] = useState(() => {
    const currentYear = new Date().getFullYear();
    return currentYear + Math.ceil(((value ?? currentYear) - currentYear) / YEARS_PER_PAGE) * YEARS_PER_PAGE;
  });
  const firstYear = lastYear - YEARS_PER_PAGE + 1;
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index).filter(isValidYear);
  return (
    <PickerGrid
      heading={<Text variant="cardTitle">{`${firstYear} – ${lastYear}`}</Text>}
      previous={{
        label: 'Earlier years',
        isDisabled: !isValidYear(firstYear - 1),
        onPress: () => setLastYear(lastYear - YEARS_PER_PAGE),
      }}
      next={{
        label: 'Later years',
        isDisabled: !isValidYear(lastYear + 1),
        onPress: () => setLastYear(lastYear + YEARS_PER_PAGE),
      }}
      options={years.map((year) => ({ value: year, label: String(year) }))}
      selectedValue={value}
      onSelect={onSelect}
    />
  );
}

/** Picks a `YYYY-MM` value: the year, then its month. The platforms' own pickers require a day. */
export function MonthGrid({ value, onSelect }: GridProps<string>): ReactElement {
  const selected = value ? parseCalendarDate(value) : undefined;
  const [year, setYear] = useState(selected?.year ?? null);
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  if (year === null || isChoosingYear) {
    return (
      <YearGrid
        value={year}
        onSelect={(newYear) => {
          setYear(newYear);
          setIsChoosingYear(false);
        }}
      />
    );
  }
  return (
    <PickerGrid
      heading={
        <Chip
          isSelected
          label={String(year)}
          accessibilityLabel={`Change year, ${year}`}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosingYear(true)}
        />
      }
      previous={{ label: 'Previous year', isDisabled: !isValidYear(year - 1), onPress: () => setYear(year - 1) }}
      next={{ label: 'Next year', isDisabled: !isValidYear(year + 1), onPress: () => setYear(year + 1) }}
      options={MONTH_LABELS.map((label, index) => ({
        value: index + 1,
        label,
        accessibilityLabel: `${label} ${year}`,
      }))}
      selectedValue={selected?.year === year ? selected.month : null}
      onSelect={(month) => onSelect(`${year}-${String(month).padStart(2, '0')}`)}
    />
  );
}
