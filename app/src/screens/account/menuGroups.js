// An item with `isAdminOnly` is hidden from buyers.

export const PURCHASING_GROUP = {
  title: 'Purchasing',
  items: [
    {
      screen: 'Orders',
      icon: 'cube-outline',
      title: 'Order history',
      detail: 'Track, reorder and download',
    },
    {
      screen: 'Approvals',
      icon: 'checkmark-done-circle-outline',
      title: 'Approvals',
      detail: 'Orders over a spending limit',
    },
    {
      screen: 'Spend',
      icon: 'bar-chart-outline',
      title: 'Spend',
      detail: 'Where the money goes',
      isAdminOnly: true,
    },
    {
      screen: 'BinLabels',
      icon: 'pricetags-outline',
      title: 'Bin labels',
      detail: 'Make and print labels for your shelves',
    },
    {
      screen: 'PartNumbers',
      icon: 'bookmark-outline',
      title: 'Your part numbers',
      detail: 'Order by your company’s own numbers',
    },
  ],
};

export const COMPANY_GROUP = {
  title: 'Company',
  items: [
    {
      screen: 'Company',
      icon: 'business-outline',
      title: 'Company profile',
      detail: 'Name, terms and PO numbers',
    },
    {
      screen: 'Addresses',
      icon: 'location-outline',
      title: 'Addresses',
      detail: 'Where orders are delivered',
    },
    {
      screen: 'PaymentMethods',
      icon: 'card-outline',
      title: 'Payment methods',
      detail: 'Account terms and saved cards',
    },
    {
      screen: 'Members',
      icon: 'people-outline',
      title: 'Members',
      detail: 'Invite people and set their roles',
      isAdminOnly: true,
    },
    {
      screen: 'SpendingLimits',
      icon: 'speedometer-outline',
      title: 'Spending limits',
      detail: 'When a buyer needs approval',
      isAdminOnly: true,
    },
  ],
};

export const SETTINGS_GROUP = {
  title: 'Your settings',
  items: [
    { screen: 'Profile', icon: 'person-outline', title: 'Profile', detail: 'Your name and email' },
    { screen: 'Password', icon: 'key-outline', title: 'Password', detail: 'Change your password' },
    {
      screen: 'Preferences',
      icon: 'options-outline',
      title: 'Preferences',
      detail: 'Emails, default address and scanner',
    },
  ],
};

export const HELP_GROUP = {
  title: 'Help',
  items: [
    {
      screen: 'Support',
      icon: 'help-buoy-outline',
      title: 'Contact support',
      detail: 'Ask about a part, an order or your account',
    },
  ],
};
