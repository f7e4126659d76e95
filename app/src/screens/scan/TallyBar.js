import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import TotalBar from '../../components/TotalBar';
import { roundLineQty } from '../../stores/scanTally';

export default function TallyBar({ lines, onSend }) {
  const totalCents = lines.reduce(
    (sum, line) => sum + roundLineQty(line).qty * line.product.priceCents,
    0,
  );
  return (
    <TotalBar label={`Tally · ${plural(lines.length, 'item')}`} cents={totalCents}>
      <Button title="Send to cart" icon="cart-outline" size="lg" fill onPress={onSend} />
    </TotalBar>
  );
}
