import BinLabelsScreen from '../../screens/binLabels/BinLabelsScreen';
import PartNumbersScreen from '../../screens/partNumbers/PartNumbersScreen';
import QuickOrderScreen from '../../screens/quickOrder/QuickOrderScreen';
import ScanScreen from '../../screens/scan/ScanScreen';

export default {
  Scan: { component: ScanScreen, path: 'scan' },
  QuickOrder: { component: QuickOrderScreen, path: 'quick-order' },
  BinLabels: { component: BinLabelsScreen, path: 'bin-labels', tab: 'Scan' },
  PartNumbers: {
    component: PartNumbersScreen,
    path: 'part-numbers',
    tab: 'Account',
    parent: 'Account',
  },
};
