import AccountScreen from '../../screens/account/AccountScreen';
import AddressesScreen from '../../screens/account/AddressesScreen';
import CompanyScreen from '../../screens/account/CompanyScreen';
import MembersScreen from '../../screens/account/MembersScreen';
import PasswordScreen from '../../screens/account/PasswordScreen';
import PreferencesScreen from '../../screens/account/PreferencesScreen';
import ProfileScreen from '../../screens/account/ProfileScreen';
import SupportScreen from '../../screens/support/SupportScreen';

export default {
  Account: { component: AccountScreen, path: 'account' },
  Profile: { component: ProfileScreen, path: 'account/profile', tab: 'Account', parent: 'Account' },
  Password: {
    component: PasswordScreen,
    path: 'account/password',
    tab: 'Account',
    parent: 'Account',
  },
  Company: { component: CompanyScreen, path: 'account/company', tab: 'Account', parent: 'Account' },
  Addresses: {
    component: AddressesScreen,
    path: 'account/addresses',
    tab: 'Account',
    parent: 'Account',
  },
  Preferences: {
    component: PreferencesScreen,
    path: 'account/preferences',
    tab: 'Account',
    parent: 'Account',
  },
  Members: { component: MembersScreen, path: 'account/members', tab: 'Account', parent: 'Account' },
  Support: { component: SupportScreen, path: 'support', tab: 'Account' },
};
