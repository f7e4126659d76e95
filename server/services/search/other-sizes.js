const { loadProductRows } = require('./search-products');
const { readPostingIds } = require('./storage/postings');
const { toFamilyKey } = require('./storage/keys');
const { separateSizeTokens, sortBySize } = require('./text/size-order');
const { normalizeText, tokenize } = require('./text/tokenize');

const MAX_SIZES = 40;
/** In a larger family, only this many products with adjacent ids are compared. */
const MAX_FAMILY_MEMBERS = 200;

/** Returns up to `count` consecutive `items`, centered on `index` where possible. */
function sliceAround(items, index, count) {
  const start = Math.max(0, Math.min(index - count / 2, items.length - count));
  return items.slice(start, start + count);
}

/** Returns the text of `name` from `firstToken` to `lastToken`, in its original case if possible. */
function extractLabel(name, firstToken, lastToken) {
  const normalized = normalizeText(name);
  const text = normalized.length === name.length ? name : normalized;
  // The tokens of "#10" and "X-Large" start after these prefixes.
  const prefix = text.slice(0, firstToken.start).match(/(#|\bx+-)$/i)?.[0] ?? '';
  // One word that ends the phrase names what a bare number counts, as in "5 PK".
  const countedNoun = text.slice(lastToken.end).match(/^[ -][a-z]+(?=[,)]|$)/i)?.[0] ?? '';
  const suffix = lastToken.unit ? '' : countedNoun;
  return prefix + text.slice(firstToken.start, lastToken.end) + suffix;
}

/** Returns how many leading tokens all `tokenLists` share, leaving at least one in each list. */
function countSharedTokens(tokenLists) {
  const [firstList] = tokenLists;
  const isShared = (index) =>
    tokenLists.every(
      (tokens) => index < tokens.length - 1 && tokens[index].text === firstList[index].text,
    );
  let count = 0;
  while (isShared(count)) count += 1;
  return count;
}

/** Adds `sizeLabel` to each of `members`: the part of its name that varies within the family. */
function labelMembers(members) {
  const allSizes = members.map((member) => member.sizeTokens);
  const prefixLength = countSharedTokens(allSizes);
  const reversedSizes = allSizes.map((tokens) => tokens.slice(prefixLength).reverse());
  const suffixLength = countSharedTokens(reversedSizes);
  return members.map(({ id, name, sizeTokens }) => ({
    id,
    sizeLabel: extractLabel(name, sizeTokens[prefixLength], sizeTokens.at(-1 - suffixLength)),
  }));
}

async function loadFamilyMembers(db, product) {
  const familyIds = await readPostingIds(db, toFamilyKey(product, tokenize(product.name)));
  // A discontinued product has no postings.
  if (!familyIds.includes(product.id)) familyIds.push(product.id);
  if (familyIds.length === 1) return [];
  const rows = await db.all('SELECT id, name FROM products WHERE id = ANY($1) ORDER BY id', [
    sliceAround(familyIds, familyIds.indexOf(product.id), MAX_FAMILY_MEMBERS),
  ]);
  return rows
    .map((row) => ({ ...row, ...separateSizeTokens(tokenize(row.name)) }))
    .filter((member) => member.sizeTokens.length > 0);
}

/**
 * Returns the sizes of the family of product `sku` in numeric order, as product rows with
 * `sizeLabel` and `isCurrent`. The result is empty if the product has no other size.
 */
async function findOtherSizes(db, accountId, sku) {
  const product = await db.one(
    'SELECT id, name, mfr_name, category_id FROM products WHERE sku = $1',
    [sku],
  );
  const members = product ? await loadFamilyMembers(db, product) : [];
  if (members.length < 2) return [];

  const membersByLabel = new Map();
  for (const member of labelMembers(members)) {
    if (member.id === product.id || !membersByLabel.has(member.sizeLabel)) {
      membersByLabel.set(member.sizeLabel, member);
    }
  }
  if (membersByLabel.size < 2) return [];

  const sorted = sortBySize([...membersByLabel.values()], (member) => member.sizeLabel);
  const sizes = sliceAround(
    sorted,
    sorted.findIndex(({ id }) => id === product.id),
    MAX_SIZES,
  );
  const rows = await loadProductRows(
    db,
    accountId,
    sizes.map(({ id }) => id),
  );
  return rows.map((row, index) => ({
    ...row,
    sizeLabel: sizes[index].sizeLabel,
    isCurrent: row.sku === sku,
  }));
}

module.exports = { findOtherSizes };
