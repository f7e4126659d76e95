const { createBinLabel } = require('../../server/services/bin-labels/labels');
const { createList } = require('../../server/services/lists/write');
const { setOwnPartNumber } = require('../../server/services/own-part-numbers');
const { createDraft, submitDraft } = require('../../server/services/quotes/drafts');
const { priceQuote } = require('../../server/services/quotes/sales-desk');
const { toLines } = require('./products');

const FIRST_BIN_NUMBER = 1042;
const QUOTED_PRICE_RATIO = 0.72;

async function seedBinLabels(db, { accountId }, { consumables }) {
  for (const [index, { sku, packQty }] of consumables.entries()) {
    await createBinLabel(db, accountId, {
      code: `BL-${FIRST_BIN_NUMBER + index}`,
      sku,
      defaultQty: packQty === 1 ? 4 : packQty,
      location: `Aisle ${3 + Math.floor(index / 4)}, shelf ${'ABCD'[index % 4]}`,
    });
  }
}

async function seedOwnPartNumbers(db, { accountId }, { consumables }) {
  for (const [index, { sku }] of consumables.slice(0, 3).entries()) {
    await setOwnPartNumber(db, accountId, `NG-${2210 + index}`, sku);
  }
}

async function seedLists(db, { admin, buyer }, { consumables, equipment }) {
  await createList(db, admin, {
    name: 'Crib essentials',
    shared: true,
    items: toLines(consumables.slice(0, 8), 2),
  });
  await createList(db, admin, {
    name: 'Summer shutdown',
    shared: false,
    items: toLines(equipment.slice(6), 1),
  });
  await createList(db, buyer, {
    name: 'Line 2 spares',
    shared: false,
    items: toLines(equipment.slice(0, 5), 2),
  });
}

async function seedQuotes(db, { buyer }, { consumables, equipment }) {
  const pricedProducts = equipment.slice(1, 4);
  const pricedQuote = await createDraft(db, buyer, {
    lines: toLines(pricedProducts, 12),
    note: 'For the Line 2 conveyor overhaul.',
  });
  await submitDraft(db, buyer, pricedQuote.id);
  await priceQuote(db, pricedQuote.number, {
    prices: pricedProducts.map(({ sku, listPriceCents }) => ({
      sku,
      priceCents: Math.round(listPriceCents * QUOTED_PRICE_RATIO),
    })),
    validDays: 30,
  });

  const submittedQuote = await createDraft(db, buyer, {
    lines: toLines(consumables.slice(2, 4), 40),
    note: 'A year of supply, in one delivery.',
  });
  await submitDraft(db, buyer, submittedQuote.id);

  await createDraft(db, buyer, { lines: toLines(equipment.slice(8), 4), note: '' });
}

module.exports = { seedBinLabels, seedOwnPartNumbers, seedLists, seedQuotes };
