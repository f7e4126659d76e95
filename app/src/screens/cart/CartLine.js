import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatDate, formatMoney } from '@keyway/rules/format';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import ProductRow from '../../components/ProductRow';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { removeLines, setLineQty } from '../../stores/cartActions';

export const CART_COLUMNS = [
  { title: 'Quantity', width: 198 },
  { title: 'Total', width: 104, right: true },
];

const hasPassed = (moment) => new Date(moment) <= new Date();

function QuoteNote({ expiresAt }) {
  return (
    <Row>
      {hasPassed(expiresAt) ? (
        <Pill title="Quote expired" tone="error" />
      ) : (
        <Pill title={`Quoted price until ${formatDate(expiresAt)}`} tone="brand" />
      )}
    </Row>
  );
}

function CartLine({ line }) {
  const { product, qty, unitPriceCents, quoteId } = line;
  const controls = (
    <>
      <Row gap="xs" spread style={styles.quantity}>
        {quoteId ? (
          <Row gap="xs">
            <Icon name="lock-closed-outline" size={16} />
            <Text strong>{formatCount(qty)} as quoted</Text>
          </Row>
        ) : (
          <Stepper
            name={product.name}
            value={qty}
            packQty={product.packQty}
            onChange={(wanted) => setLineQty(line, wanted)}
          />
        )}
        <IconButton
          icon="trash-outline"
          color="quiet"
          label={`Remove ${product.name}`}
          onPress={() => removeLines([line])}
        />
      </Row>
      <Text variant="heading" style={styles.total}>
        {formatMoney(qty * unitPriceCents)}
      </Text>
    </>
  );
  return (
    <ProductRow
      product={product}
      priceCents={unitPriceCents}
      qty={qty}
      note={quoteId ? <QuoteNote expiresAt={line.quoteExpiresAt} /> : null}
      controls={controls}
    />
  );
}

export default memo(CartLine);

const styles = StyleSheet.create({
  quantity: { width: CART_COLUMNS[0].width },
  total: { minWidth: CART_COLUMNS[1].width, textAlign: 'right' },
});
