const { encodeLabel } = require('@keyway/rules/label-snapshot');
const { partKey, toSingleMatch } = require('@keyway/rules/part-number');

/** Matches `number` against SKUs only. */
function lookUpNumber(state, number) {
  const product = state.products.get(partKey(number));
  if (!product) return { status: 'not_found', product: null, candidates: [] };
  return toSingleMatch(product);
}

function lookUpCode(state, code) {
  const label = state.binLabels.find((other) => partKey(other.code) === partKey(code)) ?? null;
  return { code, label, ...lookUpNumber(state, label?.sku ?? code) };
}

module.exports = {
  'GET /scan/snapshot': ({ state }) => ({
    labels: state.binLabels.map((label) =>
      encodeLabel({ ...label, product: state.products.get(label.sku) }),
    ),
  }),
  'POST /scan/lookup': ({ state, body }) => ({
    items: body.codes.map((code) => lookUpCode(state, code)),
  }),
  'POST /quick-order/lookup': ({ state, body }) => ({
    items: body.numbers.map((number) => ({ number, ...lookUpNumber(state, number) })),
  }),
};
