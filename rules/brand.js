/** The mark, a hub with its keyway, as an SVG path to fill by the even-odd rule. */
const MARK_SIZE = 64;
const MARK_PATH = 'M32 2a30 30 0 1 1 0 60a30 30 0 1 1 0-60ZM26 11V17.72a15.5 15.5 0 1 0 12 0V11Z';

const BRAND_COLOR = '#0B5C6B';
const TAGLINE = 'Industrial supply';

module.exports = { MARK_SIZE, MARK_PATH, BRAND_COLOR, TAGLINE };
