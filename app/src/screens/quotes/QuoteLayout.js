import { formatDate, formatMoney, plural } from '@keyway/rules/format';
import { totalsOf } from '@keyway/rules/price';
import { formatQuoteNumber } from '@keyway/rules/quotes';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Fact from '../../components/Fact';
import LineControls from '../../components/LineControls';
import LinesHeading from '../../components/LinesHeading';
import ListScreen from '../../components/ListScreen';
import Pill from '../../components/Pill';
import ProductRow from '../../components/ProductRow';
import TotalBar from '../../components/TotalBar';
import { LINE_COLUMNS, READ_ONLY_COLUMNS } from '../../constants/columns';
import useIsDesktop from '../../hooks/useIsDesktop';
import { STATUS_STYLES } from './quoteStatus';

function QuoteLine({ line, columns, editor }) {
  const { product, qty, unitPriceCents } = line;
  return (
    <ProductRow
      product={product}
      priceCents={unitPriceCents}
      qty={qty}
      columns={columns}
      controls={
        <LineControls
          product={product}
          qty={qty}
          unitPriceCents={unitPriceCents}
          isEditable={Boolean(editor)}
          onChangeQty={(newQty) => editor.setLineQty(line, newQty)}
          onRemove={() => editor.removeLine(line)}
        />
      }
    />
  );
}

/**
 * The page of a quote in any status. Its lines are editable if `editor` (from `useDraftEditor`) is
 * given. `mainAction` goes in the footer on a phone and in the summary on the desktop.
 */
export default function QuoteLayout({ quote, editor, mainAction, actions, ...listProps }) {
  const isDesktop = useIsDesktop();
  const { subtotalCents, savingsCents } = totalsOf(quote.lines);
  const hasLines = quote.lines.length > 0;
  const isPriced = quote.lines.some(({ quotedPriceCents }) => quotedPriceCents !== null);
  const columns = editor ? LINE_COLUMNS : READ_ONLY_COLUMNS;
  const totalLabel = isPriced ? 'Quoted total' : 'At today’s prices';

  const summary = (
    <Card title="Summary">
      <Fact label="Started by" value={quote.createdByName} />
      {quote.submittedAt && <Fact label="Sent" value={formatDate(quote.submittedAt)} />}
      {isPriced && <Fact label="Valid until" value={formatDate(quote.expiresAt)} />}
      <Divider />
      <Fact label={totalLabel} value={formatMoney(subtotalCents)} variant="heading" />
      {savingsCents > 0 && (
        <Fact
          label="Savings off list price"
          value={formatMoney(savingsCents)}
          color="success"
          strong
        />
      )}
      {isDesktop && mainAction}
    </Card>
  );
  const footer = (
    <TotalBar label={totalLabel} cents={subtotalCents}>
      {mainAction}
    </TotalBar>
  );

  return (
    <ListScreen
      title={`Quote ${formatQuoteNumber(quote.number)}`}
      subtitle={plural(quote.lines.length, 'item')}
      actions={
        <>
          <Pill {...STATUS_STYLES[quote.status]} />
          {actions}
        </>
      }
      heading={<LinesHeading columns={columns} />}
      items={quote.lines}
      keyOf={({ sku }) => sku}
      renderItem={(line) => <QuoteLine line={line} columns={columns} editor={editor} />}
      aside={hasLines && summary}
      footer={hasLines && !isDesktop && mainAction ? footer : null}
      {...listProps}
    />
  );
}
