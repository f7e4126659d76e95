import { plural } from '@keyway/rules/format';
import { calculateCatalogTotal } from '@keyway/rules/lines';
import Button from '../../components/Button';
import TotalBar from '../../components/TotalBar';
import { toCartItem } from '../../stores/scanTally';

export default function TallyBar({ lines, onSend }) {
  const totalCents = calculateCatalogTotal(lines.map(toCartItem));
  return (
    <TotalBar label={`Tally · ${plural(lines.length, 'item')}`} cents={totalCents}>
      <Button title="Send to cart" icon="cart-outline" size="lg" fill onPress={onSend} />
    </TotalBar>
  );
}
