import { useState } from 'react';
import { plural } from '@keyway/rules/format';
import { calculateCatalogTotal } from '@keyway/rules/lines';
import { canEditList } from '@keyway/rules/lists';
import AddPartsDialog from '../../components/AddPartsDialog';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import TotalBar from '../../components/TotalBar';
import SelectAllRow from '../../components/SelectAllRow';
import useIsDesktop from '../../hooks/useIsDesktop';
import useSelection from '../../hooks/useSelection';
import { addToCart } from '../../stores/cartActions';
import { addListItems } from '../../stores/listActions';
import { useUser } from '../../stores/session';
import AddToQuoteButton from '../quotes/AddToQuoteButton';
import ListActions from './ListActions';
import { describeList } from './ListRow';
import SavedListItem from './SavedListItem';

const MAX_NAMED_SKIPPED_ITEMS = 2;

const isAvailable = ({ product }) => !product.discontinued;

function SkippedItemsNotice({ items }) {
  const names = items.slice(0, MAX_NAMED_SKIPPED_ITEMS).map(({ product }) => product.name);
  if (items.length > names.length) names.push(`and ${items.length - names.length} more`);
  return (
    <Notice
      tone="warning"
      title={`Skipped ${plural(items.length, 'item')} no longer available`}
      message={names.join('; ')}
    />
  );
}

/** The footer. `items` are the selected items if `hasSelection`, and otherwise the whole list. */
function AddToCartBar({ items, hasSelection }) {
  const isDesktop = useIsDesktop();
  const [requestedSkus, setRequestedSkus] = useState([]);
  const availableItems = items.filter(isAvailable);
  const skippedItems = items.filter(
    (item) => !isAvailable(item) && requestedSkus.includes(item.sku),
  );

  async function addRequestedItems() {
    setRequestedSkus(items.map(({ sku }) => sku));
    await addToCart(availableItems);
  }

  return (
    <>
      {skippedItems.length > 0 && <SkippedItemsNotice items={skippedItems} />}
      <TotalBar
        label={plural(availableItems.length, 'item')}
        cents={calculateCatalogTotal(availableItems)}
      >
        <Button
          title={hasSelection ? 'Add selected to cart' : 'Add list to cart'}
          size="lg"
          fill={!isDesktop}
          onPress={addRequestedItems}
        />
      </TotalBar>
    </>
  );
}

export default function SavedList({ list, onRefresh }) {
  const user = useUser();
  const isDesktop = useIsDesktop();
  const selection = useSelection(list.items);
  const [isAddingParts, setIsAddingParts] = useState(false);
  const isEditable = canEditList(user, list);
  const hasItems = list.items.length > 0;
  const hasSelection = selection.selectedItems.length > 0;
  const targetItems = hasSelection ? selection.selectedItems : list.items;
  const quotedItems = targetItems.filter(isAvailable);

  const toolbar = (
    <Row wrap>
      {isEditable && (
        <Button
          title="Add parts"
          icon="add"
          variant="outline"
          fill={!isDesktop}
          onPress={() => setIsAddingParts(true)}
        />
      )}
      <AddToQuoteButton
        title="Get a quote"
        items={quotedItems}
        disabled={quotedItems.length === 0}
        fill={!isDesktop}
        opensQuote
      />
    </Row>
  );

  const emptyState = isEditable ? (
    <EmptyState
      icon="list-outline"
      title="This list is empty"
      message="Add parts here, or use Add to list on any product."
    >
      <Button title="Add parts" icon="add" onPress={() => setIsAddingParts(true)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="list-outline"
      title="This list is empty"
      message={`Ask ${list.ownerName} or an admin to add parts to it.`}
    />
  );

  return (
    <>
      <ListScreen
        title={list.name}
        subtitle={describeList(list, user)}
        actions={isEditable && <ListActions list={list} />}
        top={hasItems && toolbar}
        heading={<SelectAllRow selection={selection} />}
        items={list.items}
        keyOf={({ sku }) => sku}
        renderItem={({ sku, qty, product }) => (
          <SavedListItem
            listId={list.id}
            listName={list.name}
            product={product}
            qty={qty}
            isEditable={isEditable}
            isSelected={selection.isSelected(sku)}
            onSelect={selection.setSelected}
          />
        )}
        empty={emptyState}
        footer={hasItems && <AddToCartBar items={targetItems} hasSelection={hasSelection} />}
        onRefresh={onRefresh}
      />
      {isAddingParts && (
        <AddPartsDialog
          lines={list.items}
          onAdd={(product) => addListItems(list, [{ product, qty: product.packQty }])}
          onClose={() => setIsAddingParts(false)}
        />
      )}
    </>
  );
}
