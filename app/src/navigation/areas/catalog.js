import CategoriesScreen from '../../screens/catalog/CategoriesScreen';
import ProductScreen from '../../screens/catalog/ProductScreen';
import RepairPartsScreen from '../../screens/catalog/RepairPartsScreen';
import SearchScreen from '../../screens/catalog/SearchScreen';

export default {
  Search: { component: SearchScreen, path: 'search' },
  Categories: { component: CategoriesScreen, path: 'categories/:id?' },
  Product: { component: ProductScreen, path: 'products/:sku' },
  RepairParts: { component: RepairPartsScreen, path: 'repair-parts' },
};
