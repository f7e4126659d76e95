const assert = require('node:assert/strict');
const { beforeEach, describe, test } = require('node:test');
const { QUOTE_STATUSES } = require('@keyway/rules/quotes');
const { addQuote, backdateQuoteExpiry } = require('./support/quotes');
const { useKeyway } = require('./support/use-keyway');
const { waitUntil } = require('./support/wait-until');

const keyway = useKeyway();

let buyer;
beforeEach(async () => {
  buyer = await keyway.addUser();
});

const getQuote = async (quoteId) => (await buyer.get(`/quotes/${quoteId}`).expect(200)).body.data;

const updateQuote = (quoteId, assignments) =>
  keyway.db.run(`UPDATE quotes SET ${assignments} WHERE id = $1`, [quoteId]);

const updateLines = (quoteId, assignments) =>
  keyway.db.run(`UPDATE quote_lines SET ${assignments} WHERE quote_id = $1`, [quoteId]);

/** Waits until every queued job has run, then returns the mail that `buyer` received. */
async function collectBuyerMail() {
  const isQueueEmpty = async () => !(await keyway.db.one('SELECT id FROM graphile_worker.jobs'));
  await waitUntil(isQueueEmpty, 'an empty job queue');
  return keyway.inbox.messages.filter((mail) => mail.to.text.includes(buyer.email));
}

describe('every status pair by plain UPDATE', () => {
  const LEGAL_TRANSITIONS = [
    'draft to submitted',
    'submitted to priced',
    'submitted to declined',
    'priced to converted',
    'priced to expired',
  ];

  for (const fromStatus of QUOTE_STATUSES) {
    for (const toStatus of QUOTE_STATUSES.filter((status) => status !== fromStatus)) {
      const transition = `${fromStatus} to ${toStatus}`;
      const isLegal = LEGAL_TRANSITIONS.includes(transition);

      test(`${transition} is ${isLegal ? 'applied' : 'refused'}`, async () => {
        const { id } = await addQuote(keyway, buyer, { status: fromStatus });
        if (fromStatus === 'submitted') {
          await updateLines(id, 'quoted_price_cents = 100');
          await updateQuote(id, "expires_at = now() + interval '1 day'");
        }

        const update = updateQuote(id, `status = '${toStatus}'`);
        if (isLegal) await update;
        else await assert.rejects(update, new RegExp(`cannot change from ${transition}`));
        assert.equal((await getQuote(id)).status, isLegal ? toStatus : fromStatus);
      });
    }
  }
});

describe('constraints', () => {
  const REFUSED_UPDATES = [
    ['submitted', updateQuote, "status = 'priced', expires_at = now()", /has no price for T\w+/],
    ['submitted', updateQuote, "note = 'Changed'", /Only the note of a draft/],
    ['submitted', updateLines, 'qty = 1', /Only the lines of a draft/],
    ['submitted', updateLines, 'quoted_price_cents = -1', /quoted_price_is_not_negative/],
    ['draft', updateLines, 'quoted_price_cents = 1', /Only a submitted quote can be priced/],
    ['priced', updateLines, 'quoted_price_cents = NULL', /Only a submitted quote can be priced/],
    ['priced', updateQuote, 'expires_at = NULL', /needs an expiry/],
  ];
  for (const [status, runUpdate, assignments, expectedMessage] of REFUSED_UPDATES) {
    test(`SET ${assignments} is refused for a ${status} quote`, async () => {
      const { id } = await addQuote(keyway, buyer, { status });
      await assert.rejects(runUpdate(id, assignments), expectedMessage);
    });
  }

  test('priced requires expires_at', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'submitted' });
    await updateLines(id, 'quoted_price_cents = 100');
    await assert.rejects(updateQuote(id, "status = 'priced'"), /needs an expiry/);
  });

  test('a line of a priced quote cannot be deleted', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'priced' });
    const deletion = keyway.db.run('DELETE FROM quote_lines WHERE quote_id = $1', [id]);
    await assert.rejects(deletion, /Only the lines of a draft/);
  });

  test('expires_at cannot be extended once it has passed', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'priced' });
    await backdateQuoteExpiry(keyway, id);
    await assert.rejects(updateQuote(id, "expires_at = now() + interval '1 day'"), /has expired/);
  });
});

describe('mail', () => {
  test('a quote priced by UPDATE sends one mail, however often it is updated afterwards', async () => {
    const { id, number } = await addQuote(keyway, buyer, { status: 'priced' });
    await updateQuote(id, "status = 'priced', expires_at = now() + interval '60 days'");
    const subjects = (await collectBuyerMail()).map(({ subject }) => subject);
    assert.deepEqual(subjects, [`Quote Q-${number} is priced`]);
  });

  test('the priced mail has the total and a link to the quote', async () => {
    const { id } = await addQuote(keyway, buyer, { status: 'priced', priceCents: 2500 });
    const { text } = await keyway.inbox.take(buyer.email);
    assert.match(text, /\$2,500\.00/);
    assert.ok(text.includes(`${keyway.url}/quotes/${id}`));
  });

  test('no mail is sent when notifyQuotes is off', async () => {
    await keyway.db.run('UPDATE users SET notify_quotes = false WHERE id = $1', [buyer.id]);
    await addQuote(keyway, buyer, { status: 'priced' });
    assert.deepEqual(await collectBuyerMail(), []);
  });
});

describe('operator commands', () => {
  test('list-quotes prints submitted quotes only', async () => {
    const draft = await addQuote(keyway, buyer);
    const submitted = await addQuote(keyway, buyer, { status: 'submitted' });
    const { stdout } = await keyway.runAdmin(['list-quotes']);
    assert.ok(stdout.includes(`${submitted.lines[0].sku}  100 each, now $40.00`));
    assert.ok(!stdout.includes(draft.lines[0].sku));
  });

  test('price-quote sets the prices in dollars', async () => {
    const { id, number, lines } = await addQuote(keyway, buyer, { status: 'submitted' });
    await keyway.runAdmin(['price-quote', `Q-${number}`, `${lines[0].sku}=19.99`]);
    const quote = await getQuote(id);
    assert.deepEqual([quote.status, quote.lines[0].quotedPriceCents], ['priced', 1999]);
  });

  test('price-quote with a missing price names the SKU and exits with 1', async () => {
    const products = [await keyway.addProduct(), await keyway.addProduct()];
    const lines = products.map(({ sku }) => ({ sku, qty: 1 }));
    const { number } = await addQuote(keyway, buyer, { status: 'submitted', lines });
    const { code, stderr } = await keyway.runAdmin([
      'price-quote',
      `${number}`,
      `${lines[0].sku}=5`,
    ]);
    assert.deepEqual([code, stderr], [1, `Quote ${number} has no price for ${lines[1].sku}.\n`]);
  });

  test('price-quote rejects a price above the list price', async () => {
    const { number, lines } = await addQuote(keyway, buyer, { status: 'submitted' });
    const { stderr } = await keyway.runAdmin([
      'price-quote',
      `Q-${number}`,
      `${lines[0].sku}=1999`,
    ]);
    assert.match(stderr, /above its list price of \$40\.00/);
  });

  test('decline-quote mails the note to the buyer', async () => {
    const { number } = await addQuote(keyway, buyer, { status: 'submitted' });
    await keyway.runAdmin(['decline-quote', `${number}`, '--note', 'Below the minimum volume.']);
    const { text } = await keyway.inbox.take(buyer.email, /was declined/);
    assert.match(text, /Below the minimum volume\./);
  });
});
