import { useCallback, useState } from 'react';

/** Checkbox state for `items`, which are keyed by `sku`. */
export default function useSelection(items) {
  const [selectedSkus, setSelectedSkus] = useState([]);

  const setSelected = useCallback((sku, isSelected) => {
    setSelectedSkus((skus) =>
      isSelected ? [...skus, sku] : skus.filter((other) => other !== sku),
    );
  }, []);

  const selectedSkuSet = new Set(selectedSkus);
  const selectedItems = items.filter(({ sku }) => selectedSkuSet.has(sku));
  return {
    selectedItems,
    isSelected: (sku) => selectedSkuSet.has(sku),
    isAllSelected: items.length > 0 && selectedItems.length === items.length,
    setSelected,
    setAllSelected: (isSelected) => setSelectedSkus(isSelected ? items.map(({ sku }) => sku) : []),
  };
}
