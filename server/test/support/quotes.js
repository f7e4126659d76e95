/** Prices a submitted quote with plain SQL, as the sales desk does. */
async function priceQuote(keyway, quoteId, priceCents = 2000) {
  await keyway.db.run('UPDATE quote_lines SET quoted_price_cents = $2 WHERE quote_id = $1', [
    quoteId,
    priceCents,
  ]);
  await keyway.db.run(
    "UPDATE quotes SET status = 'priced', expires_at = now() + interval '14 days' WHERE id = $1",
    [quoteId],
  );
}

/** Moves `expires_at` into the past and leaves the stored status as it is. */
function backdateQuoteExpiry(keyway, quoteId) {
  return keyway.db.run("UPDATE quotes SET expires_at = now() - interval '1 minute' WHERE id = $1", [
    quoteId,
  ]);
}

/** Creates a quote of `user` and takes it to `status` through legal transitions. Returns the quote. */
async function addQuote(keyway, user, { status = 'draft', lines, note, priceCents } = {}) {
  const quoteLines = lines ?? [
    { sku: (await keyway.addProduct({ listPrice: 4000 })).sku, qty: 100 },
  ];
  const created = await user.post('/quotes', { lines: quoteLines, note }).expect(201);
  const { id } = created.body.data;

  if (status !== 'draft') await user.post(`/quotes/${id}/submit`).expect(200);
  if (['priced', 'expired', 'converted'].includes(status)) await priceQuote(keyway, id, priceCents);
  if (['declined', 'expired'].includes(status)) {
    await keyway.db.run('UPDATE quotes SET status = $2 WHERE id = $1', [id, status]);
  }
  if (status === 'converted') await user.post(`/quotes/${id}/convert`).expect(200);
  return (await user.get(`/quotes/${id}`).expect(200)).body.data;
}

module.exports = { addQuote, priceQuote, backdateQuoteExpiry };
