import { useState } from 'react';
import { lineKey, linesByKey } from '@keyway/rules/cart';
import { getUnresolvedProblems } from '@keyway/rules/order-lines';

/**
 * Joins the server's `reportedProblems` to `lines` and tracks which shortages the user agreed to
 * backorder. A problem is dropped as soon as its line is removed or its quantity changes.
 */
export default function useLineProblems(lines, reportedProblems, initialBackorderSkus = []) {
  const [agreedSkus, setAgreedSkus] = useState(initialBackorderSkus);
  const currentLines = linesByKey(lines);
  const problems = reportedProblems
    .map((problem) => ({ ...problem, line: currentLines.get(lineKey(problem)) }))
    .filter(({ line, qty }) => line?.qty === qty);

  return {
    problems,
    backorderSkus: agreedSkus,
    hasUnresolved: getUnresolvedProblems(problems, agreedSkus).length > 0,
    addBackorders: (skus) => setAgreedSkus([...new Set([...agreedSkus, ...skus])]),
    removeBackorder: (sku) => setAgreedSkus(agreedSkus.filter((agreedSku) => agreedSku !== sku)),
  };
}
