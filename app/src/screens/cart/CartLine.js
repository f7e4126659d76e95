import { memo } from 'react';
import { formatDate } from '@keyway/rules/format';
import LineControls from '../../components/LineControls';
import Pill from '../../components/Pill';
import ProductRow from '../../components/ProductRow';
import Row from '../../components/Row';
import { removeLines, setLineQty } from '../../stores/cartActions';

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
    <LineControls
      product={product}
      qty={qty}
      unitPriceCents={unitPriceCents}
      isEditable
      isQuoted={Boolean(quoteId)}
      onChangeQty={(newQty) => setLineQty(line, newQty)}
      onRemove={() => removeLines([line])}
    />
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
