export const SCAN_MODES = [
  {
    value: 'bin',
    title: 'Bin labels',
    destination: 'tally',
    hint: 'Point at a bin label',
    emptyMessage:
      'Each scan adds that bin’s reorder quantity to a tally. Send the tally to the cart when you are done. It works with no signal.',
  },
  {
    value: 'catalog',
    title: 'Catalog',
    destination: 'cart',
    hint: 'Point at a barcode',
    emptyMessage:
      'Scan a barcode in the catalog or on a box, or type its part number. It goes straight to your cart.',
  },
];

export const findScanMode = (value) => SCAN_MODES.find((mode) => mode.value === value);
