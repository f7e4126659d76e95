const { deliveryFeeFor, deliveryOptionFor } = require('@keyway/rules/delivery');
const { partKey } = require('@keyway/rules/part-number');
const { notFound } = require('../../utils/app-error');
const { buildDefaultAddressIdSql } = require('../account/addresses');
const { getDeliveryEstimate } = require('../delivery-dates');
const { pictureUrl, productRowSql, thumbnailUrl, toProductRow } = require('../product-rows');
const { BREADCRUMBS_SQL } = require('./categories');

const PRODUCT_SQL = `
  SELECT p.sku, ${productRowSql('$1')} AS product,
         p.gtin, p.image_keys, p.is_repair_part, p.compatible_models,
         (SELECT json_object_agg(key, value ORDER BY array_position(state.spec_names, key), key)
          FROM jsonb_each_text(p.specs), catalog_state state) AS specs,
         (SELECT ${BREADCRUMBS_SQL} FROM categories c WHERE c.id = p.category_id) AS breadcrumbs,
         (SELECT json_build_object('label', label, 'postalCode', postal_code,
                                   'nextDayEligible', next_day_eligible(postal_code))
          FROM addresses WHERE id = ${buildDefaultAddressIdSql('$4', '$1')}) AS address
  FROM products p
  WHERE p.sku_key = $3
  ORDER BY p.sku = $2 DESC
  LIMIT 2`;

/** An exact `sku` wins. One that differs in case, spaces or dashes must match a single product. */
async function findProduct(db, user, sku) {
  const rows = await db.all(PRODUCT_SQL, [user.accountId, sku, partKey(sku), user.id]);
  return rows.length === 1 ? rows[0] : rows.find((row) => row.sku === sku);
}

/** Follows `replacement_sku` to the first product on sale. UNION terminates a cyclic chain. */
async function findReplacement(db, accountId, { discontinued, replacementSku }) {
  if (!discontinued || !replacementSku) return null;
  const row = await db.one(
    `WITH RECURSIVE chain AS (
       SELECT id, discontinued, replacement_sku FROM products WHERE sku = $2
       UNION
       SELECT successor.id, successor.discontinued, successor.replacement_sku
       FROM chain JOIN products successor ON successor.sku = chain.replacement_sku
       WHERE chain.discontinued
     )
     SELECT ${productRowSql('$1')} AS product FROM products p
     WHERE p.id = (SELECT id FROM chain WHERE NOT discontinued)`,
    [accountId, replacementSku],
  );
  return row ? toProductRow(row.product) : null;
}

/** The estimate for in-stock units sent to `address`, which is null if the account has none. */
function buildDelivery(settings, address) {
  const option = deliveryOptionFor(address?.nextDayEligible);
  return {
    option,
    feeCents: deliveryFeeFor(option, settings.standardDeliveryCents),
    ...getDeliveryEstimate(settings, option),
    addressLabel: address?.label ?? null,
    postalCode: address?.postalCode ?? null,
  };
}

/** Returns the product row of `sku`, extended with everything that the product page shows. */
async function getProduct({ db, settings }, user, sku) {
  const row = await findProduct(db, user, sku);
  if (!row) throw notFound('That product');

  const product = toProductRow(row.product);
  return {
    ...product,
    gtin: row.gtin,
    specs: row.specs ?? {},
    imageUrls: row.imageKeys.map(pictureUrl),
    thumbnailUrls: row.imageKeys.map(thumbnailUrl),
    categoryPath: row.breadcrumbs.map(({ name }) => name),
    breadcrumbs: row.breadcrumbs,
    isRepairPart: row.isRepairPart,
    compatibleModels: row.compatibleModels,
    replacement: await findReplacement(db, user.accountId, product),
    delivery: buildDelivery(settings, row.address),
  };
}

module.exports = { getProduct };
