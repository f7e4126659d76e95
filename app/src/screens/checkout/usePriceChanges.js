import { useState } from 'react';
import { lineKey } from '@keyway/rules/cart';

const getPrices = (lines) => new Map(lines.map((line) => [lineKey(line), line.unitPriceCents]));

/** Reports each line whose unit price differs from the one first shown, as `{ line, previousCents }`. */
export default function usePriceChanges(lines) {
  const [acceptedPrices, setAcceptedPrices] = useState(() => getPrices(lines));
  const hasNewLines = lines.some((line) => !acceptedPrices.has(lineKey(line)));
  if (hasNewLines) setAcceptedPrices(new Map([...getPrices(lines), ...acceptedPrices]));

  const priceChanges = lines.flatMap((line) => {
    const previousCents = acceptedPrices.get(lineKey(line)) ?? line.unitPriceCents;
    return previousCents === line.unitPriceCents ? [] : [{ line, previousCents }];
  });
  return { priceChanges, acceptPrices: () => setAcceptedPrices(getPrices(lines)) };
}
