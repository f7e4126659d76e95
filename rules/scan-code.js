const MAX_SCAN_CODE_CHARS = 200;
const MAX_CODES_PER_LOOKUP = 200;

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const GS1_ELEMENT_STRING = /^(?:01|\(01\))(\d{14})/;
const GS1_DIGITAL_LINK = /^https?:\/\/\S+\/01\/(\d{14})(?:[/?]|$)/i;
const UPC_E = /^[01]\d{7}$/;

/** Removes what scanners add to `text`: control characters and an AIM prefix such as "]C1". */
function normalizeScannedCode(text) {
  return text
    .slice(0, MAX_SCAN_CODE_CHARS)
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim()
    .replace(SYMBOLOGY_PREFIX, '')
    .trim();
}

function hasValidCheckDigit(gtin) {
  const digits = [...gtin].reverse().map(Number);
  const sum = digits.reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 1 : 3), 0);
  return sum % 10 === 0;
}

/** Restores the zeros that UPC-E omits. The seventh digit of `code` selects where they go. */
function expandUpcE(code) {
  const selector = Number(code[6]);
  const checkDigit = code[7];
  if (selector <= 2) return `${code.slice(0, 3)}${selector}0000${code.slice(3, 6)}${checkDigit}`;
  if (selector === 3) return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (selector === 4) return `${code.slice(0, 5)}00000${code[5]}${checkDigit}`;
  return `${code.slice(0, 6)}0000${selector}${checkDigit}`;
}

/** Returns the GTIN encoded in a UPC-E, GS1-128, GS1 Data Matrix or GS1 QR `code`, or null. */
function extractGtin(code) {
  const gs1Match = GS1_ELEMENT_STRING.exec(code) ?? GS1_DIGITAL_LINK.exec(code);
  const gtin = UPC_E.test(code) ? expandUpcE(code) : gs1Match?.[1];
  return gtin && hasValidCheckDigit(gtin) ? gtin : null;
}

module.exports = { MAX_SCAN_CODE_CHARS, MAX_CODES_PER_LOOKUP, normalizeScannedCode, extractGtin };
