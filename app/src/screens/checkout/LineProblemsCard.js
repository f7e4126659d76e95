import { StyleSheet } from 'react-native';
import { lineKey } from '@keyway/rules/cart';
import { formatCount, formatMoney } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Colors, Space } from '../../constants/theme';
import FlaggedLine from './FlaggedLine';

function describeProblem({ kind, qty, availableQty, line: { product } }) {
  const currentPrice = `Today’s price is ${formatMoney(product.priceCents)}.`;
  switch (kind) {
    case 'discontinued':
      return 'No longer available.';
    case 'quote_expired':
      return `The quote has expired. ${currentPrice}`;
    case 'quote_ordered':
      return `The quote has already been ordered. ${currentPrice}`;
    case 'pack_changed':
      return `Now sold in ${formatCount(product.packQty)}s.`;
    default:
      if (availableQty === 0) return 'Out of stock.';
      return `Only ${formatCount(availableQty)} of ${formatCount(qty)} in stock.`;
  }
}

function describeBackorder({ qty, availableQty }) {
  const backordered = `${formatCount(qty - availableQty)} on backorder`;
  if (availableQty === 0) return `${backordered}, to ship when stock arrives.`;
  return `${formatCount(availableQty)} now, ${backordered}.`;
}

/**
 * Takes the result of `useLineProblems`. A shortage can always be backordered; `ActionsComponent`,
 * if given, renders further buttons for each `problem`.
 */
export default function LineProblemsCard({
  problems,
  backorderSkus,
  hasUnresolved,
  addBackorders,
  removeBackorder,
  ActionsComponent,
}) {
  if (problems.length === 0) return null;
  const openShortageSkus = problems
    .filter(({ kind, sku }) => kind === 'stock_short' && !backorderSkus.includes(sku))
    .map(({ sku }) => sku);

  function renderProblem(problem) {
    const { kind, sku, qty, availableQty, line } = problem;
    const isShortage = kind === 'stock_short';
    if (isShortage && backorderSkus.includes(sku)) {
      return (
        <FlaggedLine
          key={lineKey(line)}
          product={line.product}
          message={describeBackorder(problem)}
          color="brand"
        >
          <Button title="Undo backorder" variant="tinted" onPress={() => removeBackorder(sku)} />
        </FlaggedLine>
      );
    }
    return (
      <FlaggedLine key={lineKey(line)} product={line.product} message={describeProblem(problem)}>
        {isShortage && (
          <Button
            title={`Backorder ${formatCount(qty - availableQty)}`}
            variant="outline"
            fill
            onPress={() => addBackorders([sku])}
          />
        )}
        {ActionsComponent && <ActionsComponent problem={problem} />}
      </FlaggedLine>
    );
  }

  return (
    <Card
      title={hasUnresolved ? 'Review before ordering' : 'Backorders'}
      rows
      style={hasUnresolved && styles.unresolved}
    >
      {problems.map(renderProblem)}
      {openShortageSkus.length > 1 && (
        <Button
          title="Backorder all short items"
          variant="tinted"
          style={styles.backorderAll}
          onPress={() => addBackorders(openShortageSkus)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  unresolved: { borderColor: Colors.warning },
  backorderAll: { margin: Space.md },
});
