/** The links of the desktop's side rail. An entry with a `role` is shown to that role only. */
export const RAIL_GROUPS = [
  [
    { name: 'Home', title: 'Home', icon: 'home' },
    { name: 'Categories', title: 'Categories', icon: 'grid' },
    { name: 'RepairParts', title: 'Repair parts', icon: 'construct' },
  ],
  [
    { name: 'QuickOrder', title: 'Quick order', icon: 'flash' },
    { name: 'Frequent', title: 'Frequently purchased', icon: 'repeat' },
    { name: 'Lists', title: 'Lists', icon: 'list' },
    { name: 'Scan', title: 'Scan', icon: 'barcode' },
    { name: 'BinLabels', title: 'Bin labels', icon: 'pricetags' },
  ],
  [
    { name: 'Quotes', title: 'Quotes', icon: 'document-text' },
    { name: 'Orders', title: 'Orders', icon: 'cube' },
    { name: 'Approvals', title: 'Approvals', icon: 'checkmark-done-circle', role: 'admin' },
    { name: 'Spend', title: 'Spend', icon: 'bar-chart', role: 'admin' },
  ],
  [
    { name: 'Account', title: 'Account', icon: 'person-circle' },
    { name: 'Support', title: 'Contact support', icon: 'help-buoy' },
  ],
];

const TOP_BAR_SCREEN_NAMES = ['Search', 'Cart'];

/** Whether `route` is a page that the desktop's side rail or top bar opens directly. */
export function isTopLevelRoute({ name, params = {} }) {
  if (params.id || params.manufacturer || params.orderNumber) return false;
  const isInRail = RAIL_GROUPS.flat().some((entry) => entry.name === name);
  return isInRail || TOP_BAR_SCREEN_NAMES.includes(name);
}
