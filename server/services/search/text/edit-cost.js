// A Damerau-Levenshtein distance in which the most frequent typing errors cost less than 1.
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const SIMILAR_LETTERS = ['aeiouy', 'ckq', 'csz', 'dt', 'fv', 'gj', 'bp', 'il'];

const SIMILAR_LETTER_COST = 0.7;
const ADJACENT_KEY_COST = 0.8;
const TRANSPOSITION_COST = 0.6;
const REPEATED_LETTER_COST = 0.4;
const VOWEL_GAP_COST = 0.7;
const CONSONANT_GAP_COST = 0.9;

const ASCII_SIZE = 128;

function buildSubstitutionCosts() {
  const costs = new Float64Array(ASCII_SIZE * ASCII_SIZE).fill(1);
  function setGroupCost(letters, cost) {
    for (const a of letters) {
      for (const b of letters) costs[a.charCodeAt(0) * ASCII_SIZE + b.charCodeAt(0)] = cost;
    }
  }
  for (const row of KEYBOARD_ROWS) {
    for (let index = 1; index < row.length; index += 1) {
      setGroupCost(row.slice(index - 1, index + 1), ADJACENT_KEY_COST);
    }
  }
  for (const letters of SIMILAR_LETTERS) setGroupCost(letters, SIMILAR_LETTER_COST);
  return costs;
}

const SUBSTITUTION_COSTS = buildSubstitutionCosts();

function getSubstitutionCost(codeA, codeB) {
  if (codeA === codeB) return 0;
  return Math.max(codeA, codeB) < ASCII_SIZE ? SUBSTITUTION_COSTS[codeA * ASCII_SIZE + codeB] : 1;
}

/** Returns the cost of inserting or deleting each letter of `word`. */
function getGapCosts(word) {
  return word.split('').map((letter, index) => {
    if (letter === word[index - 1]) return REPEATED_LETTER_COST;
    return 'aeiouy'.includes(letter) ? VOWEL_GAP_COST : CONSONANT_GAP_COST;
  });
}

/** Returns the cost of the cheapest sequence of edits from `source` to `target`. */
function calculateEditCost(source, target) {
  const deletionCosts = getGapCosts(source);
  const insertionCosts = getGapCosts(target);
  const rows = [[0]];
  for (let j = 0; j < target.length; j += 1) rows[0].push(rows[0][j] + insertionCosts[j]);

  for (let i = 0; i < source.length; i += 1) {
    const previousRow = rows[i];
    const row = [previousRow[0] + deletionCosts[i]];
    for (let j = 0; j < target.length; j += 1) {
      const isTransposed =
        i > 0 && j > 0 && source[i] === target[j - 1] && source[i - 1] === target[j];
      row.push(
        Math.min(
          previousRow[j] + getSubstitutionCost(source.charCodeAt(i), target.charCodeAt(j)),
          previousRow[j + 1] + deletionCosts[i],
          row[j] + insertionCosts[j],
          isTransposed ? rows[i - 1][j - 1] + TRANSPOSITION_COST : Infinity,
        ),
      );
    }
    rows.push(row);
  }
  return rows[source.length][target.length];
}

module.exports = { calculateEditCost };
