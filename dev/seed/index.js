const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { importCatalog } = require('../../server/services/catalog/import-catalog');
const { writeDemoCatalog } = require('../catalog');
const { seedAccounts } = require('./accounts');
const { seedOrders } = require('./orders');
const { findDemoProducts } = require('./products');
const { seedBinLabels, seedLists, seedOwnPartNumbers, seedQuotes } = require('./saved-records');

async function seedCatalog(dependencies, productCount) {
  const tempDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'keyway-demo-'));
  try {
    dependencies.log.info('Drawing the demo catalog…');
    const csvPath = await writeDemoCatalog(tempDirectory, { count: productCount });
    dependencies.log.info('Importing the demo catalog…');
    await importCatalog(dependencies, csvPath, {});
  } finally {
    await fs.rm(tempDirectory, { recursive: true });
  }
}

async function seedAccountData(tx, settings) {
  // Each service's own transaction joins `tx`, so an interrupted seed leaves no partial account.
  const db = { ...tx, transaction: (runStatements) => runStatements(tx) };
  const members = await seedAccounts(db);
  const products = await findDemoProducts(db);
  await seedBinLabels(db, members, products);
  await seedOwnPartNumbers(db, members, products);
  await seedLists(db, members, products);
  await seedQuotes(db, members, products);
  await seedOrders({ db, settings }, members, products);
}

/** Loads the demo catalog and accounts. Does nothing if the database already has an account. */
async function seedDemoData(dependencies, { productCount } = {}) {
  const { db, log, settings } = dependencies;
  if (await db.one('SELECT id FROM accounts LIMIT 1')) return;
  await seedCatalog(dependencies, productCount);
  log.info('Creating the demo accounts and their history…');
  await db.transaction((tx) => seedAccountData(tx, settings));
}

module.exports = { seedDemoData };
