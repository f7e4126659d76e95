import { StyleSheet } from 'react-native';
import { lineKey } from '@keyway/rules/cart';
import { formatMoney } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Colors, Space } from '../../constants/theme';
import FlaggedLine from './FlaggedLine';

/** `priceChanges` are `{ line, previousCents }`. Without `onAccept`, the card has no button. */
export default function PriceChangesCard({ priceChanges, onAccept }) {
  if (priceChanges.length === 0) return null;
  return (
    <Card title="Prices have changed" rows style={styles.card}>
      {priceChanges.map(({ line, previousCents }) => (
        <FlaggedLine
          key={lineKey(line)}
          product={line.product}
          message={`Was ${formatMoney(previousCents)}, now ${formatMoney(line.unitPriceCents)}.`}
        />
      ))}
      {onAccept && (
        <Button
          title="Accept new prices"
          variant="outline"
          style={styles.accept}
          onPress={onAccept}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: Colors.warning },
  accept: { margin: Space.md },
});
