const assert = require('node:assert/strict');
const fs = require('node:fs/promises');
const path = require('node:path');
const { before, describe, test } = require('node:test');
const sharp = require('sharp');
const { LAST_UNGROUPED_LINE } = require('../services/catalog/import/write-products');
const { importCsv, importProducts, writeCatalogFile } = require('./support/catalog');
const { runAdmin } = require('./support/keyway');
const { useKeyway } = require('./support/use-keyway');

const keyway = useKeyway();

describe('catalog import', () => {
  let user;
  const getProduct = async (sku) => (await user.get(`/products/${sku}`)).body.data;

  before(async () => {
    user = await keyway.addUser();
  });

  describe('rows', () => {
    test('stores backslashes, quotes, braces and leading zeros verbatim', async () => {
      const text = String.raw`3/8" {a,b} \N 'x'`;
      await importProducts(keyway, [
        { sku: '00123', name: text, compatibleModels: `${text}|NULL`, [`spec:${text}`]: text },
      ]);
      const { sku, name, compatibleModels, specs } = await getProduct('00123');
      assert.deepEqual(
        [sku, name, compatibleModels, specs],
        ['00123', text, [text, 'NULL'], { [text]: text }],
      );
    });

    test('updates only the columns that the file supplies', async () => {
      await importProducts(keyway, [
        { sku: 'FEED', name: 'Nut', mfrName: 'Acme', 'spec:Grade': '8' },
      ]);
      const original = await getProduct('FEED');
      await importCsv(keyway, 'SKU;List Price\nFEED;2.50');
      assert.deepEqual(await getProduct('FEED'), { ...original, listPrice: 250, priceCents: 250 });
    });

    test('numbers new products in file order, and by category after LAST_UNGROUPED_LINE', async () => {
      const buildLines = (prefix) =>
        `${prefix}1,Nut,1,Nuts\n${prefix}2,Bolt,1,Bolts\n${prefix}3,Nut,1,Nuts\n`;
      const emptyLines = ',,,\n'.repeat(LAST_UNGROUPED_LINE);
      const header = 'sku,name,listPrice,categoryPath\n';
      await importCsv(keyway, header + buildLines('ID-A') + emptyLines + buildLines('ID-B'));
      const { skus } = await keyway.db.one(
        "SELECT array_agg(sku ORDER BY id) AS skus FROM products WHERE sku LIKE 'ID-%'",
      );
      assert.deepEqual(skus, ['ID-A1', 'ID-A2', 'ID-A3', 'ID-B2', 'ID-B1', 'ID-B3']);
    });

    test('merges spec columns into the existing specs', async () => {
      await importProducts(keyway, [
        { sku: 'SPEC', name: 'Nut', 'spec:Grade': '8', 'spec:Finish': 'Zinc' },
      ]);
      await importCsv(keyway, 'sku,spec:FINISH\nSPEC,Plain');
      assert.deepEqual((await getProduct('SPEC')).specs, { Grade: '8', Finish: 'Plain' });
    });

    test('keeps the name, price and stock for blank cells', async () => {
      await importProducts(keyway, [{ sku: 'KEEP', name: 'Nut' }]);
      await importCsv(keyway, 'sku,name,listPrice,stockQty\nKEEP,,,');
      const { name, listPrice, stockQty } = await getProduct('KEEP');
      assert.deepEqual([name, listPrice, stockQty], ['Nut', 1000, 1000]);
    });

    test('clears the discount for a blank cell', async () => {
      await importProducts(keyway, [{ sku: 'DEAL', name: 'Nut', featuredDiscountPct: 20 }]);
      await importCsv(keyway, 'sku,featuredDiscountPct\nDEAL,');
      assert.equal((await getProduct('DEAL')).featuredDiscountPct, 0);
    });

    test('applies defaults to new products only', async () => {
      await importProducts(keyway, [{ sku: 'OLD', name: 'Nut', stockQty: 7 }]);
      await importCsv(keyway, 'sku,name,listPrice\nOLD,Nut,1\nNEW,Bolt,1', {
        defaults: { stockQty: '500' },
      });
      assert.equal((await getProduct('OLD')).stockQty, 7);
      assert.equal((await getProduct('NEW')).stockQty, 500);
    });

    test('imports the last row of a repeated SKU and reports the earlier one', async () => {
      const { skippedRows } = await importCsv(
        keyway,
        'sku,name,listPrice\nDUP,First,1\nDUP,Last,2',
      );
      assert.equal((await getProduct('DUP')).name, 'Last');
      assert.deepEqual(skippedRows, [
        { line: 2, sku: 'DUP', reason: 'Repeated SKU; line 3 is used.' },
      ]);
    });

    test('reports each refused row with its line and reason', async () => {
      const { skippedRows } = await importCsv(
        keyway,
        'sku,name,listPrice\nR1,,1\n,Nut,1\nR3,Nut,"1,50"',
      );
      assert.deepEqual(
        skippedRows.map(({ line, reason }) => `${line}: ${reason}`),
        [
          '2: This SKU is not in the catalog, and a new product needs a name.',
          '3: sku is blank.',
          '4: listPrice "1,50" is not an amount in dollars and cents, such as 1234.50.',
        ],
      );
    });

    test('rolls back every row when a later step fails', async () => {
      function failAtIndexing({ phase }) {
        if (phase === 'indexing') throw new Error('simulated failure');
      }
      const csv = 'sku,name,listPrice\nFAIL,Nut,1';
      await assert.rejects(importCsv(keyway, csv, { onProgress: failAtIndexing }), /simulated/);
      assert.equal(await getProduct('FAIL'), undefined);
    });

    test('inserts a SKU once when two imports run concurrently', async () => {
      const csv = 'sku,name,listPrice\nRACE,Nut,1';
      const summaries = await Promise.all([importCsv(keyway, csv), importCsv(keyway, csv)]);
      assert.deepEqual(summaries.map(({ newCount }) => newCount).sort(), [0, 1]);
    });
  });

  describe('categories', () => {
    test('merges paths that differ only in letter case', async () => {
      await importProducts(keyway, [
        { sku: 'CASE1', name: 'Tee', categoryPath: 'Plumbing > Tees' },
        { sku: 'CASE2', name: 'Cap', categoryPath: 'PLUMBING > Caps' },
      ]);
      assert.deepEqual((await getProduct('CASE2')).categoryPath, ['Plumbing', 'Caps']);
    });

    test('recounts a category when a product leaves it', async () => {
      await importProducts(keyway, [{ sku: 'MOVE', name: 'Belt', categoryPath: 'Belts' }]);
      const { categoryId } = await getProduct('MOVE');
      await importCsv(keyway, 'sku,categoryPath\nMOVE,Drives');
      assert.equal((await user.get(`/categories/${categoryId}`)).body.data.productCount, 0);
    });
  });

  describe('images', () => {
    const getFilePath = (name) => path.join(keyway.tempDirectory, name);

    before(async () => {
      const create = { width: 600, height: 600, channels: 3, background: 'gray' };
      await sharp({ create }).toFile(getFilePath('a.png'));
      await fs.copyFile(getFilePath('a.png'), getFilePath('copy.png'));
      await importProducts(keyway, [
        { sku: 'IMG1', name: 'Disc', imageUrls: 'a.png', categoryPath: 'Abrasives > Discs' },
        { sku: 'IMG2', name: 'Disc', imageUrls: 'copy.png' },
      ]);
    });

    test('stores files with identical content once', async () => {
      const storedFiles = await fs.readdir(path.join(keyway.env.MEDIA_DIR, 'products'));
      assert.equal(storedFiles.filter((name) => !name.includes('-thumb')).length, 1);
    });

    test('serves a 256-pixel WebP thumbnail', async () => {
      const response = await fetch(keyway.url + (await getProduct('IMG2')).thumbnailUrl);
      const { format, width } = await sharp(await response.arrayBuffer()).metadata();
      assert.deepEqual([format, width], ['webp', 256]);
    });

    test('gives a top-level category the image of a descendant product', async () => {
      const { breadcrumbs, thumbnailUrl } = await getProduct('IMG1');
      const response = await user.get(`/categories/${breadcrumbs[0].id}`);
      assert.equal(response.body.data.thumbnailUrl, thumbnailUrl);
    });

    test('refuses a row whose image path is not an image', async () => {
      await fs.writeFile(getFilePath('notes.png'), 'private text');
      const { skippedRows } = await importCsv(keyway, 'sku,imageUrls\nIMG1,notes.png');
      assert.match(skippedRows[0].reason, /"notes.png" is not an image/);
    });

    test('refuses a row whose image file is missing', async () => {
      const { skippedRows } = await importCsv(keyway, 'sku,imageUrls\nIMG1,missing.png');
      assert.match(skippedRows[0].reason, /"missing.png" is not a file/);
    });
  });

  describe('import-catalog command', () => {
    const runCommand = async (csv, ...args) =>
      keyway.runAdmin(['import-catalog', await writeCatalogFile(keyway, csv), ...args]);

    test('exits 0 when --map and --default make every row valid', async () => {
      const { code } = await runCommand(
        'Code,name\nCLI1,Nut',
        '--map',
        'sku=code',
        '--default',
        'listPrice=3',
      );
      assert.equal(code, 0);
      assert.equal((await getProduct('CLI1')).listPrice, 300);
    });

    test('exits 2 and prints the refused rows when only some are valid', async () => {
      const { code, stdout } = await runCommand('sku,name,listPrice\nCLI2,Nut,1\nCLI3,Nut,N/A');
      assert.equal(code, 2);
      assert.match(stdout, /Line 3 \(CLI3\): listPrice "N\/A"/);
    });

    test('exits 1 when no row is valid', async () => {
      assert.equal((await runCommand('sku,stockQty\nUNKNOWN,5')).code, 1);
    });

    test('exits 1 and suggests --map when there is no SKU column', async () => {
      const { code, stderr } = await runCommand('Code,name\nCLI4,Nut');
      assert.equal(code, 1);
      assert.match(stderr, /--map sku=Heading/);
    });

    test('imports nothing when npm has consumed --dry-run', async () => {
      const filePath = await writeCatalogFile(keyway, 'sku,name,listPrice\nNPM,Nut,1');
      const npmEnv = { npm_lifecycle_event: 'admin', npm_config_dry_run: 'true', INIT_CWD: '.' };
      const { stderr } = await runAdmin({ ...keyway.env, ...npmEnv }, ['import-catalog', filePath]);
      assert.match(stderr, /npm consumed --dry-run/);
      assert.equal(await getProduct('NPM'), undefined);
    });

    test('changes nothing with --dry-run', async () => {
      const { stdout } = await runCommand('sku,name,listPrice\nDRY,Nut,1', '--dry-run');
      assert.match(stdout, /would import 1 row \(1 new/);
      assert.equal(await getProduct('DRY'), undefined);
    });
  });
});
