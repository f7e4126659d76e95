import FrequentScreen from '../../screens/home/FrequentScreen';
import HomeScreen from '../../screens/home/HomeScreen';

export default {
  Home: { component: HomeScreen, path: '' },
  Frequent: { component: FrequentScreen, path: 'frequent' },
};
