import SearchScreen from '../../screens/catalog/SearchScreen';

export default {
  Search: { component: SearchScreen, path: 'search' },
};
