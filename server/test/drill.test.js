const assert = require('node:assert/strict');
const { before, describe, test } = require('node:test');
const { runDrill } = require('./support/drill');

describe('after the fault drill', () => {
  let result;
  before(async () => {
    result = await runDrill({ minOrderCount: 50, seed: 1 });
  });

  test('the faults have interrupted requests', () => {
    assert.ok(result.countsByStatus.network_error > 0);
    assert.ok(result.countsByStatus[503] > 0);
  });

  test('every acknowledged cart change and order exists exactly once', () => {
    assert.deepEqual(result.violations.orders, []);
  });

  test('every charge has one placed order or one refund', () => {
    assert.deepEqual(result.violations.charges, []);
  });

  test('remaining and allocated stock add up to the initial stock', () => {
    assert.deepEqual(result.violations.stock, []);
  });

  test('every order mail has arrived', () => {
    assert.deepEqual(result.violations.mail, []);
  });

  test('no server has crashed or responded with 500', () => {
    assert.deepEqual(result.violations.servers, []);
  });
});
