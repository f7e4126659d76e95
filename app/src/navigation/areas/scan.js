import ScanScreen from '../../screens/scan/ScanScreen';

export default {
  Scan: { component: ScanScreen, path: 'scan' },
};
