/** Part numbers match without regard to case, spaces or dashes. */
const partKey = (text) => text.toUpperCase().replace(/[\s\-\u2010-\u2015\u2212]/g, '');

/** A UPC, EAN or GTIN as 14 digits, since scanners differ in the zeros they add; otherwise null. */
function gtinKey(text) {
  const digits = partKey(text);
  return /^(\d{8}|\d{12,14})$/.test(digits) ? digits.padStart(14, '0') : null;
}

/** Returns the lookup result for a part number or scanned code that matches only `product`. */
function toSingleMatch(product) {
  return { status: product.discontinued ? 'discontinued' : 'matched', product, candidates: [] };
}

module.exports = { partKey, gtinKey, toSingleMatch };
