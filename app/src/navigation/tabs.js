/** The phone's tabs. Each is a stack, named by `stackOf`, that begins with the screen of its name. */
export const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Search', icon: 'search' },
  { name: 'Scan', icon: 'barcode' },
  { name: 'Cart', icon: 'cart' },
  { name: 'Account', icon: 'person-circle' },
];

export const isTab = (name) => TABS.some((tab) => tab.name === name);

export const stackOf = (tabName) => `${tabName}Tab`;
