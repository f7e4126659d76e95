import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ProductRow from '../../components/ProductRow';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { useCart } from '../../stores/cart';
import { usePartOnOrder } from '../../stores/partsOnOrder';
import {
  removeTallyLine,
  restoreTallyLine,
  roundLineQty,
  setTallyQty,
} from '../../stores/scanTally';
import { showToast } from '../../stores/toast';
import { CART_COLUMNS } from '../cart/CartLine';

function Note({ icon, color, text }) {
  return (
    <Row gap="xs" top>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" strong color={color}>
        {text}
      </Text>
    </Row>
  );
}

function TallyNotes({ line }) {
  const { sku } = line.product;
  const onOrder = usePartOnOrder(sku);
  const cartQty = useCart(({ lines }) => lines.find((cartLine) => cartLine.sku === sku)?.qty);
  const { notice } = roundLineQty(line);
  const binText = [...line.locations, `${formatCount(line.scanQty)} per scan`].join(' · ');
  return (
    <Column gap="none">
      <Note icon="location-outline" color="brand" text={binText} />
      {notice !== undefined && <Note icon="cube-outline" color="quiet" text={notice} />}
      {onOrder && (
        <Note
          icon="warning"
          color="warning"
          text={`${formatCount(onOrder.qty)} already on order (order ${onOrder.orderNumber})`}
        />
      )}
      {cartQty > 0 && (
        <Note icon="cart" color="warning" text={`${formatCount(cartQty)} already in your cart`} />
      )}
    </Column>
  );
}

function TallyLine({ line }) {
  const { product } = line;
  const { qty } = roundLineQty(line);

  function handleRemove() {
    removeTallyLine(product.sku);
    showToast(`Removed ${product.name}.`, {
      action: { title: 'Undo', onPress: () => restoreTallyLine(line) },
    });
  }

  const controls = (
    <>
      <Row gap="xs">
        <Stepper
          name={product.name}
          value={qty}
          packQty={product.packQty}
          onChange={(newQty) => setTallyQty(product.sku, newQty)}
        />
        <IconButton
          icon="trash-outline"
          color="quiet"
          label={`Remove ${product.name}`}
          onPress={handleRemove}
        />
      </Row>
      <Text variant="heading" style={styles.total}>
        {formatMoney(qty * product.priceCents)}
      </Text>
    </>
  );
  // Cached stock levels may be days old, so they are not shown.
  return (
    <ProductRow product={product} hideStock note={<TallyNotes line={line} />} controls={controls} />
  );
}

export default memo(TallyLine);

const styles = StyleSheet.create({
  total: { minWidth: CART_COLUMNS[1].width, textAlign: 'right' },
});
