import { useState } from 'react';
import { formatDate, plural } from '@keyway/rules/format';
import { calculateCatalogTotal } from '@keyway/rules/lines';
import AddButton from '../../components/AddButton';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import ProductRow from '../../components/ProductRow';
import SelectAllRow from '../../components/SelectAllRow';
import Stepper from '../../components/Stepper';
import TotalBar from '../../components/TotalBar';
import createCachedQuery from '../../hooks/createCachedQuery';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useSelection from '../../hooks/useSelection';
import { addToCart } from '../../stores/cartActions';
import { getReorderQty } from './reorderQty';

const useFrequentQuery = createCachedQuery('frequent', '/frequent');

function FrequentRow({ item, selection, onChangeQty }) {
  const { sku, product, qty, count, lastOrderedAt } = item;
  const controls = (
    <>
      <Stepper name={product.name} value={qty} packQty={product.packQty} onChange={onChangeQty} />
      <AddButton product={product} qty={qty} size="md" />
    </>
  );
  return (
    <ProductRow
      product={product}
      qty={qty}
      note={`Ordered ${plural(count, 'time')} · last ${formatDate(lastOrderedAt)}`}
      leading={
        <Choice
          label={`Select ${product.name}`}
          checked={selection.isSelected(sku)}
          disabled={product.discontinued}
          onChange={(isChecked) => selection.setSelected(sku, isChecked)}
        />
      }
      controls={product.discontinued ? null : controls}
    />
  );
}

export default function FrequentScreen() {
  const go = useGo();
  const isDesktop = useIsDesktop();
  const query = useFrequentQuery();
  const [editedQtyBySku, setEditedQtyBySku] = useState(new Map());
  const items = (query.data?.items ?? []).map((item) => ({
    ...item,
    qty: editedQtyBySku.get(item.sku) ?? getReorderQty(item),
  }));
  const selection = useSelection(items.filter(({ product }) => !product.discontinued));
  const { selectedItems } = selection;

  function setItemQty(sku, qty) {
    setEditedQtyBySku((qtyBySku) => new Map(qtyBySku).set(sku, qty));
  }

  async function addSelectedItems() {
    const outcomes = await addToCart(selectedItems);
    if (outcomes) selection.setAllSelected(false);
  }

  const footer = (
    <TotalBar
      label={`${selectedItems.length} selected`}
      cents={calculateCatalogTotal(selectedItems)}
    >
      <Button
        title="Add all selected"
        size="lg"
        fill={!isDesktop}
        disabled={selectedItems.length === 0}
        onPress={addSelectedItems}
      />
    </TotalBar>
  );

  return (
    <ListScreen
      title="Frequently purchased"
      subtitle="By your company, in the last 12 months"
      query={query}
      items={items}
      keyOf={({ sku }) => sku}
      heading={<SelectAllRow selection={selection} />}
      renderItem={(item) => (
        <FrequentRow
          item={item}
          selection={selection}
          onChangeQty={(qty) => setItemQty(item.sku, qty)}
        />
      )}
      empty={
        <EmptyState
          icon="repeat-outline"
          title="Nothing to reorder yet"
          message="The parts your company orders most will show here, ready to order again."
        >
          <Button title="Browse categories" onPress={() => go('Categories')} />
        </EmptyState>
      }
      footer={items.length > 0 && footer}
    />
  );
}
