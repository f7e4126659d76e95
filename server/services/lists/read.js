const { canViewList } = require('@keyway/rules/lists');
const { notFound } = require('../../utils/app-error');
const { productRowSql, toProductRow } = require('../product-rows');

const PAGE_SIZE = 100;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** SQL that selects lists `l`, each with an `items` array of `itemSql` over its items `i`. */
const buildListsSql = (itemSql) => `
  SELECT l.id, l.account_id, l.owner_id, l.name, l.shared, l.updated_at,
         (SELECT name FROM users WHERE id = l.owner_id) AS owner_name,
         (SELECT coalesce(json_agg(${itemSql} ORDER BY i.position), '[]')
          FROM saved_list_items i WHERE i.list_id = l.id) AS items
  FROM saved_lists l`;

/** A page, in id order, of the lists that `user` can view. Items are `{ sku, qty }`. */
async function getListsPage(db, user, cursor) {
  const rows = await db.all(
    `${buildListsSql("json_build_object('sku', i.sku, 'qty', i.qty)")}
     WHERE l.account_id = $1 AND (l.shared OR l.owner_id = $2) AND l.id > $3
     ORDER BY l.id LIMIT ${PAGE_SIZE + 1}`,
    [user.accountId, user.id, cursor ?? NIL_UUID],
  );
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1).id : null };
}

/** The lists of `listIds` in the account, personal ones included. Items carry their `product`. */
async function loadLists(db, accountId, listIds) {
  const productSql = `(SELECT ${productRowSql('$1')} FROM products p WHERE p.sku = i.sku)`;
  const rows = await db.all(
    `${buildListsSql(`json_build_array(i.sku, i.qty, ${productSql})`)}
     WHERE l.account_id = $1 AND l.id = ANY($2)`,
    [accountId, listIds],
  );
  return rows.map((list) => ({
    ...list,
    items: list.items.map(([sku, qty, product]) => ({ sku, qty, product: toProductRow(product) })),
  }));
}

async function getList(db, user, listId) {
  const [list] = await loadLists(db, user.accountId, [listId]);
  if (!list || !canViewList(user, list)) throw notFound('That list');
  return list;
}

module.exports = { getListsPage, loadLists, getList };
