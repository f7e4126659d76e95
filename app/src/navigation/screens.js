import { getPathFromState } from '@react-navigation/native';
import account from './areas/account';
import cart from './areas/cart';
import catalog from './areas/catalog';
import home from './areas/home';
import lists from './areas/lists';
import orders from './areas/orders';
import photo from './areas/photo';
import purchasing from './areas/purchasing';
import quotes from './areas/quotes';
import scan from './areas/scan';
import spend from './areas/spend';

/**
 * Every signed-in screen by name, as `{ component, path, tab?, parent? }`. Params that `path` does not
 * name go in the URL's query, so they must be strings. A deep link opens the screen in `tab`, or else
 * in Home, and going back from it leads to the screen named `parent`.
 */
export const SCREENS = {
  ...home,
  ...catalog,
  ...photo,
  ...scan,
  ...cart,
  ...orders,
  ...lists,
  ...quotes,
  ...account,
  ...purchasing,
  ...spend,
};

export function getScreenPath(name) {
  return getPathFromState({ routes: [{ name }] }, { screens: { [name]: SCREENS[name].path } });
}
