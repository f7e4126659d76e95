import HomeScreen from '../../screens/home/HomeScreen';

export default {
  Home: { component: HomeScreen, path: '' },
};
