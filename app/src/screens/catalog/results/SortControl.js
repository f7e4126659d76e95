import { useState } from 'react';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Dialog from '../../../components/Dialog';
import RadioGroup from '../../../components/RadioGroup';
import Row from '../../../components/Row';
import useIsDesktop from '../../../hooks/useIsDesktop';
import useFilters, { SORT_OPTIONS } from './useFilters';

export default function SortControl() {
  const isDesktop = useIsDesktop();
  const { filters, setFilters } = useFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentOption = SORT_OPTIONS.find(({ value }) => value === filters.sort);

  function selectSort(sort) {
    setIsSheetOpen(false);
    setFilters({ sort });
  }

  if (isDesktop) {
    return (
      <Row gap="xs" role="group" aria-label="Sort by">
        {SORT_OPTIONS.map(({ value, title }) => (
          <Chip
            key={title}
            title={title}
            selected={value === filters.sort}
            onPress={() => selectSort(value)}
          />
        ))}
      </Row>
    );
  }
  return (
    <>
      <Button
        title={currentOption.title}
        label={`Sort by: ${currentOption.title}`}
        icon="swap-vertical"
        variant="plain"
        size="sm"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Dialog title="Sort by" onClose={() => setIsSheetOpen(false)}>
          <RadioGroup
            label="Sort by"
            options={SORT_OPTIONS}
            value={filters.sort}
            onChange={selectSort}
          />
        </Dialog>
      )}
    </>
  );
}
