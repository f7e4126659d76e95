const assert = require('node:assert/strict');
const { test } = require('node:test');
const { email } = require('../fields');

const validateEmail = email();

test('accepts deliverable addresses', () => {
  for (const address of [
    'a.b+c@mail.example.com',
    "o'neil@tool-crib.example",
    'jörg@bücher.example',
  ]) {
    assert.equal(validateEmail(address), undefined, address);
  }
});

test('rejects misplaced dots', () => {
  for (const address of [
    '.a@example.com',
    'a.@example.com',
    'a..b@example.com',
    'a@example..com',
  ]) {
    assert.match(validateEmail(address), /such as/, address);
  }
});

test('rejects invisible characters', () => {
  for (const address of ['a\u200b@example.com', 'a@example.com\u202c', 'a\x7f@example.com']) {
    assert.match(validateEmail(address), /such as/, address);
  }
});
