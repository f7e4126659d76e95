// Makes the records that a test starts from. Each is new, so tests can share one database.
const { randomBytes, randomUUID } = require('node:crypto');
const supertest = require('supertest');
const { gtinKey, partKey } = require('@keyway/rules/part-number');
const { signAccessToken } = require('../../services/access-tokens');

const createUniqueSuffix = () => randomBytes(5).toString('hex');

/** `get(path)`, `post(path, body)` and so on, under /api. Each returns a supertest request. */
function createApiClient(url, token) {
  const call = (method) => (path, body) => {
    const request = supertest(url)[method](`/api${path}`);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, call(method)]),
  );
}

function createRecordFactories({ db, settings }, url) {
  /** An account with one next-day address, its default. */
  async function addAccount({
    companyName = 'Test Works',
    termsEnabled = true,
    postalCode = '60601',
  } = {}) {
    const { id } = await db.one(
      'INSERT INTO accounts (company_name, terms_enabled) VALUES ($1, $2) RETURNING id',
      [companyName, termsEnabled],
    );
    const address = await db.one(
      `INSERT INTO addresses (account_id, label, line1, city, region, postal_code)
       VALUES ($1, 'Main plant', '1 Mill Road', 'Chicago', 'IL', $2) RETURNING id`,
      [id, postalCode],
    );
    await db.run('UPDATE accounts SET default_address_id = $2 WHERE id = $1', [id, address.id]);
    return { id, addressId: address.id };
  }

  /** A signed-in member, of a new account unless one is given, with an API client's methods. */
  async function addUser({
    account,
    role = 'buyer',
    name = `Test ${role}`,
    email = `${role}-${createUniqueSuffix()}@example.com`,
  } = {}) {
    const home = account ?? (await addAccount());
    const { id } = await db.one(
      'INSERT INTO users (account_id, role, name, email) VALUES ($1, $2, $3, $4) RETURNING id',
      [home.id, role, name, email],
    );
    const session = await db.one('INSERT INTO sessions (user_id) VALUES ($1) RETURNING id', [id]);
    const token = signAccessToken(settings, session.id);
    const api = createApiClient(url, token);
    const changeCart = async (...changes) => {
      const response = await api
        .put('/cart', { changes: changes.map((change) => ({ id: randomUUID(), ...change })) })
        .expect(200);
      return response.body.data;
    };
    return {
      ...api,
      id,
      account: home,
      accountId: home.id,
      role,
      name,
      email,
      token,
      changeCart,
      addToCart: (sku, qty = 1) => changeCart({ op: 'add', sku, qty }),
      getCart: async () => (await api.get('/cart').expect(200)).body.data,
    };
  }

  /** A product written straight to the tables. Search finds only what the importer brought in. */
  async function addProduct(fields = {}) {
    const product = {
      sku: `T${createUniqueSuffix().toUpperCase()}`,
      name: 'Hex Head Cap Screw',
      listPrice: 1000,
      featuredDiscountPct: 0,
      packQty: 1,
      stockQty: 100_000,
      discontinued: false,
      ...fields,
    };
    const category = await db.one(
      `INSERT INTO categories (name, level, path, product_count) VALUES ($1, 1, ARRAY[$1], 1)
       ON CONFLICT (path) DO UPDATE SET product_count = categories.product_count + 1 RETURNING id`,
      [product.category ?? 'Fasteners'],
    );
    await db.run(
      `WITH added AS (
         INSERT INTO products (sku, sku_key, name, mfr_name, mfr_part_no, mfr_part_key, gtin, category_id,
                               list_price_cents, featured_discount_pct, pack_qty, discontinued, replacement_sku)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13) RETURNING id
       )
       INSERT INTO stock SELECT id, $14 FROM added`,
      [
        product.sku,
        partKey(product.sku),
        product.name,
        product.mfrName,
        product.mfrPartNo,
        product.mfrPartNo && partKey(product.mfrPartNo),
        product.gtin && gtinKey(product.gtin),
        category.id,
        product.listPrice,
        product.featuredDiscountPct,
        product.packQty,
        product.discontinued,
        product.replacementSku,
        product.stockQty,
      ],
    );
    return product;
  }

  return { addAccount, addUser, addProduct };
}

module.exports = { createApiClient, createRecordFactories };
