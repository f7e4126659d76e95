import SpendScreen from '../../screens/spend/SpendScreen';

export default {
  Spend: { component: SpendScreen, path: 'spend', tab: 'Account' },
};
