const assert = require('node:assert/strict');
const { test } = require('node:test');
const { selectVariedCandidates } = require('../services/vision/matching/diversify');
const {
  listCorrectedCandidates,
  listNumberCandidates,
} = require('../services/vision/matching/number-candidates');

const createCandidate = (imageId, categoryId, similarity) => ({
  imageId,
  similarity,
  product: { categoryId },
});

const selectImageIds = (candidates, count) =>
  selectVariedCandidates(candidates, count).map((candidate) => candidate.imageId);

test('a caption is not part of a number candidate', () => {
  assert.deepEqual(listNumberCandidates(['Model No.hcp–740,']), ['HCP-740']);
});

test('ratings are not number candidates', () => {
  assert.deepEqual(listNumberCandidates(['115/230V 60HZ 1725 RPM 1.5 HP']), []);
});

test('a number with a space is a candidate before its fragments', () => {
  assert.deepEqual(listNumberCandidates(['6203 2RS']), ['6203 2RS', '6203']);
});

test('a letter that was read in place of a digit is corrected', () => {
  assert.ok(listCorrectedCandidates(['HO15']).includes('H015'));
});

test('a nearly as similar image outranks a repeat of the best image', () => {
  const candidates = [
    createCandidate(1, 'screws', 0.7),
    createCandidate(1, 'screws', 0.7),
    createCandidate(2, 'bolts', 0.65),
  ];
  assert.deepEqual(selectImageIds(candidates, 3), [1, 2, 1]);
});

test('a dissimilar image does not outrank a repeat of the best image', () => {
  const candidates = [
    createCandidate(1, 'screws', 0.8),
    createCandidate(1, 'screws', 0.8),
    createCandidate(2, 'gloves', 0.3),
  ];
  assert.deepEqual(selectImageIds(candidates, 2), [1, 1]);
});
