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
 * Every signed-in screen by name, as `{ component, path, tab? }`. Params that the path does not name
 * go in the address's query, so they must be text. A link opens the screen in `tab`, or else in Home.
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
