// Extracts the strings that could be a part or model number from recognized lines of text.
const { partKey } = require('@keyway/rules/part-number');

const MIN_KEY_LENGTH = 4;
const MAX_KEY_LENGTH = 24;
const MAX_WORDS_PER_NUMBER = 3;
const MAX_CANDIDATE_COUNT = 200;

/** Electrical and mechanical ratings, such as "115/230V" and "1725 RPM". */
const RATING_PATTERN =
  /(?<=^|\s)(?:[\d.]+[/-])*(?:[\d.]{1,3}[VAW]|[\d.]{1,5} ?(?:VAC|VDC|HZ|HP|KW|RPM|PSI|GPM|CFM|MM|KG|LBS?))(?=$|[\s,])/g;
const WORD_PATTERN = /[A-Z\d](?:[A-Z\d./-]*[A-Z\d])?/g;
const CAPTION_PATTERN = /\b(?:MODEL|MOD|NO|CAT|TYPE|P\/N)\b\.?/g;

const CONFUSABLE_CHARACTERS = {
  O: '0',
  0: 'O',
  I: '1',
  L: '1',
  1: 'I',
  S: '5',
  5: 'S',
  B: '8',
  8: 'B',
  Z: '2',
  2: 'Z',
};

function splitWords(line) {
  const text = line
    .toUpperCase()
    .replace(/\p{Dash}/gu, '-')
    .replaceAll('@', '0')
    .replace(CAPTION_PATTERN, ' ')
    .replace(RATING_PATTERN, ' ');
  return text.match(WORD_PATTERN) ?? [];
}

/** Returns each run of adjacent `words`, since a number may be printed or read with spaces. */
function listWordSequences(words) {
  const sequences = [];
  for (let wordCount = 1; wordCount <= MAX_WORDS_PER_NUMBER; wordCount += 1) {
    for (let start = 0; start + wordCount <= words.length; start += 1) {
      sequences.push(words.slice(start, start + wordCount).join(' '));
    }
  }
  return sequences;
}

function isPlausibleNumber(text) {
  const { length } = partKey(text);
  return length >= MIN_KEY_LENGTH && length <= MAX_KEY_LENGTH && /\d/.test(text);
}

/** Returns the candidates in `textLines`, longest (and so most specific) first. */
function listNumberCandidates(textLines) {
  const sequences = textLines.map(splitWords).flatMap(listWordSequences);
  const candidates = [...new Set(sequences.filter(isPlausibleNumber))];
  return candidates.slice(0, MAX_CANDIDATE_COUNT).sort((a, b) => b.length - a.length);
}

/** Returns the spellings of `candidates` with one confusable character, or every "O", replaced. */
function listCorrectedCandidates(candidates) {
  const corrections = new Set();
  for (const candidate of candidates.filter((text) => !text.includes(' '))) {
    corrections.add(candidate.replaceAll('O', '0'));
    for (const [index, character] of [...candidate].entries()) {
      const replacement = CONFUSABLE_CHARACTERS[character];
      if (!replacement) continue;
      corrections.add(candidate.slice(0, index) + replacement + candidate.slice(index + 1));
    }
  }
  return [...corrections].filter(isPlausibleNumber).slice(0, MAX_CANDIDATE_COUNT);
}

module.exports = { listNumberCandidates, listCorrectedCandidates };
