import { Fragment } from 'react';
import Choice from '../../../components/Choice';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import FacetGroup, { OptionRow } from './FacetGroup';
import { formatFacetCount } from './facets';
import useFilters from './useFilters';

/** Every filter of a product list: the desktop's sidebar, and the phone's Filters sheet. */
export default function FilterPanel({ results, groups }) {
  const { filters, toggleFlag } = useFilters();
  if (!results) return null;

  const inStockOption = {
    title: 'In stock only',
    countText: formatFacetCount(results.facets.inStockCount, results.totalIsFloor),
    isSelected: Boolean(filters.inStock),
    onToggle: () => toggleFlag('inStock'),
  };
  return (
    <Column role="region" aria-label="Filters">
      <Column gap="none">
        <OptionRow option={inStockOption} />
        <Choice
          title="Deals only"
          checked={Boolean(filters.featured)}
          onChange={() => toggleFlag('featured')}
        />
      </Column>
      {groups.map((group) => (
        <Fragment key={group.key}>
          <Divider />
          <FacetGroup group={group} />
        </Fragment>
      ))}
    </Column>
  );
}
