const IRREGULAR_SINGULARS = new Map(
  Object.entries({
    axes: 'axe',
    feet: 'foot',
    gases: 'gas',
    halves: 'half',
    knives: 'knife',
    leaves: 'leaf',
    lens: 'lens',
    lenses: 'lens',
    mice: 'mouse',
    series: 'series',
    shelves: 'shelf',
    teeth: 'tooth',
  }),
);

const DERIVATIONAL_SUFFIX = /(at(e|ed|ing|ion|or)|[ai]ble|[ae]nt|[eo]r|al|ic|ical|ion|ive|ment|y)$/;
const MIN_ROOT_CHARS = 4;
/** A longer ending is usually a word of its own: a screwdriver is not a screw. */
const MAX_SUFFIX_CHARS = 3;

/** Returns the singular of lowercase `word`. Words are indexed and queried in this form. */
function toSingular(word) {
  const irregular = IRREGULAR_SINGULARS.get(word);
  if (irregular) return irregular;
  if (word.length <= 3 || !word.endsWith('s')) return word;
  if (/(ss|us)$/.test(word) || !/[aeiouy]/.test(word)) return word;
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  if (/(ss|x|ch|sh|ato)es$/.test(word)) return word.slice(0, -2);
  return word.slice(0, -1);
}

/**
 * Returns the stem that singular `term` shares with its inflections ("tube", "tubing"). The index
 * does not store stems, because an inflection is a weaker match than the term itself.
 */
function toStem(term) {
  const stem = term
    .replace(/(ing|ed)$/, '')
    .replace(/e$/, '')
    .replace(/([^ls])\1$/, '$1')
    .replace(/lv$/, 'lf');
  return stem.length >= 3 && /[aeiouy]/.test(stem) ? stem : term;
}

/** Returns the stem of `term` without a derivational suffix: "adjust" for "adjustable". */
function toRoot(term) {
  const root = toStem(term.replace(DERIVATIONAL_SUFFIX, ''));
  return root.length >= MIN_ROOT_CHARS ? root : toStem(term);
}

/**
 * True if the two terms share a root ("adjuster", "adjustable") or one extends the other ("coax",
 * "coaxial"). False for inflections, and for opposites in "-less" ("cord", "cordless").
 */
function isDerivedForm(term, otherTerm) {
  if (toStem(term) === toStem(otherTerm)) return false;
  if (term.endsWith('less') !== otherTerm.endsWith('less')) return false;
  const isShortened =
    term.startsWith(otherTerm) && term.length - otherTerm.length <= MAX_SUFFIX_CHARS;
  return isShortened || otherTerm.startsWith(term) || toRoot(term) === toRoot(otherTerm);
}

module.exports = { isDerivedForm, toSingular, toStem };
