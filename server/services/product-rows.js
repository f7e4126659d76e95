// The short form of a product that every list, line and card carries.
const { customerPriceCents } = require('@keyway/rules/price');
const { buildArrayParameterSql } = require('../utils/array-parameter');

const pictureUrl = (key) => `/media/products/${key}.webp`;
const thumbnailUrl = (key) => (key ? `/media/products/${key}-thumb.webp` : null);

/**
 * SQL for one JSON value that `toProductRow` reads. The query names the products table `p`, and
 * `accountId` is the placeholder of the caller's account, such as '$1'.
 */
const productRowSql = (accountId) => `json_build_array(
  p.sku, p.name, p.mfr_name, p.mfr_part_no, p.category_id, p.list_price_cents,
  p.featured_discount_pct, p.uom, p.pack_qty, p.image_keys[1], p.discontinued, p.replacement_sku,
  (SELECT qty FROM stock WHERE product_id = p.id),
  (SELECT number FROM own_part_numbers own WHERE own.account_id = ${accountId} AND own.sku = p.sku))`;

function toProductRow([
  sku,
  name,
  mfrName,
  mfrPartNo,
  categoryId,
  listPrice,
  featuredDiscountPct,
  uom,
  packQty,
  imageKey,
  discontinued,
  replacementSku,
  stockQty,
  ownPartNo,
]) {
  return {
    sku,
    name,
    mfrName,
    mfrPartNo,
    ownPartNo,
    categoryId: String(categoryId),
    listPrice,
    featuredDiscountPct,
    priceCents: customerPriceCents(listPrice, featuredDiscountPct),
    uom,
    packQty,
    stockQty: stockQty ?? 0,
    thumbnailUrl: thumbnailUrl(imageKey),
    discontinued,
    replacementSku,
  };
}

/** A Map from SKU to product row. Unknown SKUs are left out. */
async function productRowsBySku(db, accountId, skus) {
  const rows = await db.all(
    `SELECT ${productRowSql('$1')} AS product FROM products p
     WHERE p.sku = ANY(${buildArrayParameterSql('$2', 'text[]')})`,
    [accountId, skus],
  );
  return new Map(rows.map(({ product }) => toProductRow(product)).map((row) => [row.sku, row]));
}

module.exports = { pictureUrl, thumbnailUrl, productRowSql, toProductRow, productRowsBySku };
