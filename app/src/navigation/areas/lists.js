import ListsScreen from '../../screens/lists/ListsScreen';
import SavedListScreen from '../../screens/lists/SavedListScreen';

export default {
  Lists: { component: ListsScreen, path: 'lists' },
  List: { component: SavedListScreen, path: 'lists/:id', parent: 'Lists' },
};
