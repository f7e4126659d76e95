const assert = require('node:assert/strict');
const { test } = require('node:test');
const { extractGtin, normalizeScannedCode } = require('../scan-code');

test('normalizeScannedCode removes a symbology prefix and control characters', () => {
  assert.equal(normalizeScannedCode('\x02]C0BL-1042\r\n'), 'BL-1042');
});

const GTIN_CASES = [
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
  ['010088491212974110LOT7', '00884912129741'],
  ['(01)00884912129741(10)LOT7', '00884912129741'],
  ['https://example.com/01/00884912129741/10/LOT7', '00884912129741'],
  ['04252615', null],
  ['BL-1042', null],
];
for (const [code, expectedGtin] of GTIN_CASES) {
  test(`extractGtin returns ${expectedGtin} for ${code}`, () => {
    assert.equal(extractGtin(code), expectedGtin);
  });
}
