import { memo } from 'react';
import { formatCount } from '@keyway/rules/format';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import LineControls from '../../components/LineControls';
import ProductRow from '../../components/ProductRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCart } from '../../stores/cart';
import { usePartOnOrder } from '../../stores/partsOnOrder';
import {
  removeTallyLine,
  restoreTallyLine,
  roundLineQty,
  setTallyQty,
} from '../../stores/scanTally';
import { showRemovalToast } from '../../stores/toast';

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
    showRemovalToast(product, () => restoreTallyLine(line));
  }

  const controls = (
    <LineControls
      product={product}
      qty={qty}
      unitPriceCents={product.priceCents}
      isEditable
      onChangeQty={(newQty) => setTallyQty(product.sku, newQty)}
      onRemove={handleRemove}
    />
  );
  // Cached stock levels may be days old, so they are not shown.
  return (
    <ProductRow product={product} hideStock note={<TallyNotes line={line} />} controls={controls} />
  );
}

export default memo(TallyLine);
