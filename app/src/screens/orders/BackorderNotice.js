import { plural } from '@keyway/rules/format';
import Notice from '../../components/Notice';

export default function BackorderNotice({ order }) {
  const lineCount = order.lines.filter((line) => line.backorderedQty > 0).length;
  if (lineCount === 0 || !['placed', 'shipped'].includes(order.status)) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      title={`${plural(lineCount, 'item has', 'items have')} a backorder`}
      message="Backordered quantities ship when stock arrives, and have no delivery date yet."
    />
  );
}
