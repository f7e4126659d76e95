import { memo } from 'react';
import Choice from '../../components/Choice';
import LineControls from '../../components/LineControls';
import ProductRow from '../../components/ProductRow';
import { removeListItem, setListItemQty } from '../../stores/listActions';

/** Takes the list's id and name, not the list, so a change to one item does not render the others. */
function SavedListItem({ listId, listName, product, qty, isEditable, isSelected, onSelect }) {
  const list = { id: listId, name: listName };
  return (
    <ProductRow
      product={product}
      qty={qty}
      leading={
        <Choice
          label={`Select ${product.name}`}
          checked={isSelected}
          onChange={(isChecked) => onSelect(product.sku, isChecked)}
        />
      }
      controls={
        <LineControls
          product={product}
          qty={qty}
          unitPriceCents={product.priceCents}
          isEditable={isEditable}
          onChangeQty={(newQty) => setListItemQty(list, product, newQty)}
          onRemove={() => removeListItem(list, { product, qty })}
        />
      }
    />
  );
}

export default memo(SavedListItem);
