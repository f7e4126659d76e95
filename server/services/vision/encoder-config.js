const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { AppError } = require('../../utils/app-error');

const MODEL_FILE_NAME = 'model.onnx';
const DESCRIPTION_FILE_NAME = 'model.json';

// Part of every encoder id. Increment it when a code change alters the vectors, to force re-indexing.
const VECTOR_FORMAT_VERSION = 1;

const BUILT_IN_ENCODER = {
  id: `built-in-v${VECTOR_FORMAT_VERSION}`,
  name: 'the built-in outline and color descriptor',
  strongSimilarity: 0.97,
};

const isText = (value) => typeof value === 'string' && value !== '';
const isRgbTriple = (value) =>
  Array.isArray(value) && value.length === 3 && value.every(Number.isFinite);

const REQUIRED_FIELDS = [
  { field: 'name', expected: 'a string', isValid: isText },
  { field: 'inputSize', expected: 'an integer', isValid: Number.isInteger },
  { field: 'mean', expected: 'three numbers', isValid: isRgbTriple },
  { field: 'std', expected: 'three numbers', isValid: isRgbTriple },
  { field: 'embeddingOutput', expected: 'the name of an output', isValid: isText },
  { field: 'strongSimilarity', expected: 'a number', isValid: Number.isFinite },
];

const createModelError = (message) => new AppError(500, 'bad_model', message);

function readDescription(descriptionPath) {
  let description;
  try {
    description = JSON.parse(fs.readFileSync(descriptionPath, 'utf8'));
  } catch (error) {
    throw createModelError(`Cannot read ${descriptionPath}: ${error.message}`);
  }
  for (const { field, expected, isValid } of REQUIRED_FIELDS) {
    if (!isValid(description?.[field])) {
      throw createModelError(`"${field}" in ${descriptionPath} must be ${expected}.`);
    }
  }
  return description;
}

/** Hashes everything that determines a vector: the weights and the preprocessing parameters. */
async function calculateEncoderId(modelPath, { inputSize, mean, std, embeddingOutput }) {
  const hash = createHash('sha256').update(JSON.stringify([inputSize, mean, std, embeddingOutput]));
  for await (const chunk of fs.createReadStream(modelPath)) hash.update(chunk);
  return `${hash.digest('hex').slice(0, 16)}-v${VECTOR_FORMAT_VERSION}`;
}

/**
 * Describes the encoder to use, without loading it: the ONNX model in `modelDirectory` (the result
 * then has `modelPath` and the fields of model.json), or else the built-in descriptor.
 */
async function readEncoderConfig(modelDirectory) {
  const modelPath = path.join(modelDirectory, MODEL_FILE_NAME);
  if (!fs.existsSync(modelPath)) return BUILT_IN_ENCODER;
  const description = readDescription(path.join(modelDirectory, DESCRIPTION_FILE_NAME));
  return { ...description, modelPath, id: await calculateEncoderId(modelPath, description) };
}

module.exports = { MODEL_FILE_NAME, DESCRIPTION_FILE_NAME, createModelError, readEncoderConfig };
