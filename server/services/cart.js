const { applyCartChange, lineKey, linesByKey } = require('@keyway/rules/cart');
const { deliveryFeeFor, deliveryOptionFor } = require('@keyway/rules/delivery');
const { totalsOf } = require('@keyway/rules/price');
const { buildDefaultAddressIdSql } = require('./account/addresses');
const { applyOnce } = require('./applied-changes');
const { productRowSql, productRowsBySku, toProductRow } = require('./product-rows');

/** Puts a user's cart changes, list changes and orders in line until the transaction ends. */
const lockCart = (tx, userId) =>
  tx.run('SELECT FROM carts WHERE user_id = $1 FOR NO KEY UPDATE', [userId]);

function toLine([qty, quoteId, quotedPriceCents, quoteExpiresAt, openedBy, addedAt, row]) {
  const product = toProductRow(row);
  const unitPriceCents = quotedPriceCents ?? product.priceCents;
  return {
    sku: product.sku,
    qty,
    unitPriceCents,
    quoteId,
    quoteExpiresAt,
    openedBy,
    addedAt,
    product,
  };
}

/** The lines at today's prices and the checkout form with its defaults, from one snapshot. */
async function loadCart(db, user) {
  const { lines, checkout, addressId, nextDayEligible, ...cart } = await db.one(
    `SELECT c.user_id, c.version, c.revision, c.updated_at, c.checkout,
            address.id AS address_id, next_day_eligible(address.postal_code),
            (SELECT coalesce(json_agg(json_build_array(
                      l.qty, l.quote_id, l.quoted_price_cents,
                      (SELECT expires_at FROM quotes WHERE id = l.quote_id), l.opened_by, l.added_at,
                      (SELECT ${productRowSql('$2')} FROM products p WHERE p.sku = l.sku)
                    ) ORDER BY l.position), '[]')
             FROM cart_lines l WHERE l.user_id = c.user_id) AS lines
     FROM carts c
     LEFT JOIN addresses address ON address.id = (SELECT coalesce(
       (SELECT id FROM addresses WHERE id = (c.checkout ->> 'addressId')::uuid AND account_id = $2),
       ${buildDefaultAddressIdSql('$1', '$2')}))
     WHERE c.user_id = $1`,
    [user.id, user.accountId],
  );
  // Until there is an address, the cart assumes one of the many that get free next-day delivery.
  const deliveryOption = deliveryOptionFor(nextDayEligible ?? true, checkout.deliveryOption);
  return {
    ...cart,
    lines: lines.map(toLine),
    checkout: { ...checkout, addressId, deliveryOption },
  };
}

function withTotals(cart, settings) {
  const fee = deliveryFeeFor(cart.checkout.deliveryOption, settings.standardDeliveryCents);
  return { ...cart, ...totalsOf(cart.lines, fee) };
}

const readCart = async ({ db, settings }, user) => withTotals(await loadCart(db, user), settings);

/** Makes a locked, loaded cart hold `lines`, writing only what differs. Returns the new cart. */
async function saveCartLines(tx, cart, lines) {
  const [before, after] = [linesByKey(cart.lines), linesByKey(lines)];
  const edits = [
    ...cart.lines.filter((line) => !after.has(lineKey(line))).map((line) => ({ ...line, qty: 0 })),
    ...lines.filter((line) => {
      const old = before.get(lineKey(line));
      return old?.qty !== line.qty || old.openedBy !== line.openedBy;
    }),
  ];
  if (edits.length === 0) return cart;

  const column = (pick) => edits.map(pick);
  const saved = await tx.one(
    `WITH edit AS (
       SELECT * FROM unnest($2::text[], $3::uuid[], $4::int[], $5::int[], $6::uuid[])
         AS e (sku, quote_id, quoted_price_cents, qty, opened_by)
     ), removed AS (
       DELETE FROM cart_lines l USING edit e
       WHERE e.qty = 0 AND l.user_id = $1 AND l.sku = e.sku AND l.quote_id IS NOT DISTINCT FROM e.quote_id
     ), written AS (
       INSERT INTO cart_lines (user_id, sku, quote_id, quoted_price_cents, qty, opened_by)
       SELECT $1, edit.* FROM edit WHERE qty > 0
       ON CONFLICT (user_id, sku, quote_id) DO UPDATE SET qty = excluded.qty, opened_by = excluded.opened_by
     )
     UPDATE carts SET version = version + 1, revision = revision + 1, updated_at = now()
     WHERE user_id = $1 RETURNING version, revision, updated_at`,
    [
      cart.userId,
      column((line) => line.sku),
      column((line) => line.quoteId),
      column((line) => (line.quoteId ? line.unitPriceCents : null)),
      column((line) => line.qty),
      column((line) => line.openedBy),
    ],
  );
  return {
    ...cart,
    ...saved,
    lines: lines.map((line) => ({ quoteExpiresAt: null, addedAt: saved.updatedAt, ...line })),
  };
}

/** Applies a device's changes in order, each once. Returns the cart and every change's outcome. */
const changeCart = ({ db, settings }, user, changes) =>
  db.transaction(async (tx) => {
    await lockCart(tx, user.id);
    const cart = await loadCart(tx, user);
    const lines = linesByKey(cart.lines);
    const inCart = new Map(cart.lines.map(({ sku, product }) => [sku, product]));
    const newSkus = changes.flatMap(({ sku }) => (sku && !inCart.has(sku) ? sku : []));
    const others =
      newSkus.length > 0 ? await productRowsBySku(tx, user.accountId, newSkus) : new Map();

    const outcomes = await applyOnce(tx, user.id, changes, (change, undone) =>
      applyCartChange(lines, change, {
        product: inCart.get(change.sku) ?? others.get(change.sku),
        undone,
      }),
    );
    return {
      ...withTotals(await saveCartLines(tx, cart, [...lines.values()]), settings),
      outcomes,
    };
  });

/**
 * Merges `fields` into the stored checkout form, so that two devices can share it. An address or card
 * that the user cannot use is dropped, not refused: a queued edit may name one that was since deleted.
 */
const saveCheckoutForm = (db, userId, fields) =>
  db.run(
    `UPDATE carts SET revision = revision + 1, checkout = jsonb_strip_nulls(checkout || $2 || jsonb_build_object(
       'addressId', (
         SELECT id FROM addresses WHERE id = ((checkout || $2) ->> 'addressId')::uuid
           AND account_id = (SELECT account_id FROM users WHERE id = $1)),
       'paymentMethodId', (
         SELECT id FROM payment_methods WHERE id = ((checkout || $2) ->> 'paymentMethodId')::uuid
           AND user_id = $1)))
     WHERE user_id = $1`,
    [userId, JSON.stringify(fields)],
  );

module.exports = { lockCart, loadCart, readCart, saveCartLines, changeCart, saveCheckoutForm };
