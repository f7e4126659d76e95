import { useState } from 'react';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import Dialog from '../../../components/Dialog';
import FacetGroup from './FacetGroup';
import { formatTotal } from './facets';
import FilterPanel from './FilterPanel';
import useFilters from './useFilters';

const ALL_FILTERS = 'all';

/** The phone's filters: a chip for each facet, which opens a sheet, after one chip for all of them. */
export default function FilterChips({ results, groups }) {
  const { filters, activeCount, toggleFlag, clearFilters } = useFilters();
  const [sheetKey, setSheetKey] = useState(null);
  const sheetGroup = groups.find((group) => group.key === sheetKey);
  const closeSheet = () => setSheetKey(null);

  const sheetFooter = (
    <>
      {!sheetGroup && activeCount > 0 && (
        <Button title="Clear all" variant="outline" onPress={clearFilters} />
      )}
      <Button title={`Show ${formatTotal(results)}`} fill onPress={closeSheet} />
    </>
  );

  return (
    <>
      <ChipBar>
        <Chip
          icon="options-outline"
          title={activeCount > 0 ? `Filters (${activeCount})` : 'Filters'}
          onPress={() => setSheetKey(ALL_FILTERS)}
        />
        <Chip
          title="In stock"
          label="In stock only"
          selected={Boolean(filters.inStock)}
          onPress={() => toggleFlag('inStock')}
        />
        {groups.map((group) => (
          <Chip
            key={group.key}
            title={group.title}
            trailingIcon="chevron-down"
            onPress={() => setSheetKey(group.key)}
          />
        ))}
      </ChipBar>
      {sheetKey !== null && (
        <Dialog title={sheetGroup?.title ?? 'Filters'} onClose={closeSheet} footer={sheetFooter}>
          {sheetGroup ? (
            <FacetGroup group={sheetGroup} isStandalone />
          ) : (
            <FilterPanel results={results} groups={groups} />
          )}
        </Dialog>
      )}
    </>
  );
}
