import { memo } from 'react';
import { formatCount } from '@keyway/rules/format';
import LineControls from '../../components/LineControls';
import Pill from '../../components/Pill';
import ProductRow from '../../components/ProductRow';
import Row from '../../components/Row';
import { READ_ONLY_COLUMNS } from '../../constants/columns';

/** An order line carries copies of product fields, which take precedence over the current ones. */
function getProductAsOrdered({ product, name, uom, ownPartNo, listPriceCents }) {
  if (name === undefined) return product;
  return { ...product, name, uom, ownPartNo, listPrice: listPriceCents };
}

/** A read-only line of a cart, an order or an approval request. */
function OrderLine({ line }) {
  const { qty, unitPriceCents, quoteId, backorderedQty } = line;
  const product = getProductAsOrdered(line);
  const badges = (
    <Row wrap gap="xs">
      {Boolean(quoteId) && <Pill title="Quoted price" tone="brand" />}
      {backorderedQty > 0 && (
        <Pill title={`${formatCount(backorderedQty)} backordered`} tone="warning" />
      )}
    </Row>
  );
  return (
    <ProductRow
      product={product}
      priceCents={unitPriceCents}
      hideStock={!product.discontinued}
      note={badges}
      columns={READ_ONLY_COLUMNS}
      controls={<LineControls product={product} qty={qty} unitPriceCents={unitPriceCents} />}
    />
  );
}

export default memo(OrderLine);
