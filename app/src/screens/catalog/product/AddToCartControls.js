import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Stepper from '../../../components/Stepper';
import Text from '../../../components/Text';
import { useCart } from '../../../stores/cart';
import { addToCart } from '../../../stores/cartActions';

const sumCartQty = (lines, sku) =>
  lines.filter((line) => line.sku === sku).reduce((sum, line) => sum + line.qty, 0);

export default function AddToCartControls({ product, qty, onQtyChange }) {
  const cartQty = useCart(({ lines }) => sumCartQty(lines, product.sku));

  return (
    <Column gap="sm">
      <Row spread wrap style={styles.summary}>
        <Text variant="small" color="quiet">
          Total for {formatCount(qty)}: {formatMoney(qty * product.priceCents)}
        </Text>
        {cartQty > 0 && (
          <Text variant="small" strong color="brand">
            {formatCount(cartQty)} in your cart
          </Text>
        )}
      </Row>
      <Row wrap>
        <Stepper name={product.name} value={qty} packQty={product.packQty} onChange={onQtyChange} />
        <Button
          title="Add to cart"
          icon="cart-outline"
          fill
          onPress={() => addToCart([{ product, qty }])}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { rowGap: 0 } });
