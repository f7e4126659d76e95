import { memo } from 'react';
import { partKey } from '@keyway/rules/part-number';
import ProductRow from '../../../components/ProductRow';

const MAX_LISTED_MODELS = 3;

/** Lists the first few `models`, starting with those that match `modelQuery`. */
function describeModels(models, modelQuery) {
  const isMatch = (model) => partKey(model).includes(partKey(modelQuery));
  const orderedModels = [...models.filter(isMatch), ...models.filter((model) => !isMatch(model))];
  const listedModels = orderedModels.slice(0, MAX_LISTED_MODELS).join(', ');
  const remainingCount = models.length - MAX_LISTED_MODELS;
  return remainingCount > 0
    ? `Fits ${listedModels} and ${remainingCount} more`
    : `Fits ${listedModels}`;
}

/** States how the product matches, where the row itself does not show that. */
function describeMatch({ matchType, mfrPartNo, compatibleModels = [] }, modelQuery) {
  const notes = [];
  if (matchType === 'exact_number') notes.push('Exact match');
  if (matchType === 'partial') notes.push('Close match');
  if (mfrPartNo && ['exact_number', 'number_prefix'].includes(matchType)) {
    notes.push(`Mfr. no. ${mfrPartNo}`);
  }
  if (compatibleModels.length > 0) notes.push(describeModels(compatibleModels, modelQuery));
  return notes.join(' · ') || undefined;
}

function ResultRow({ product, modelQuery = '' }) {
  return <ProductRow product={product} note={describeMatch(product, modelQuery)} />;
}

export default memo(ResultRow);
