import AccountScreen from '../../screens/account/AccountScreen';

export default {
  Account: { component: AccountScreen, path: 'account' },
};
