import { useMemo, useState } from 'react';
import { plural } from '@keyway/rules/format';
import { MAX_QUICK_ORDER_ROWS } from '@keyway/rules/limits';
import { calculateCatalogTotal } from '@keyway/rules/lines';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import TotalBar from '../../components/TotalBar';
import useIsDesktop from '../../hooks/useIsDesktop';
import useSendToCart from '../../hooks/useSendToCart';
import { confirm } from '../../stores/confirm';
import { addValidRows, clearRows, isBlankRow, useQuickOrder } from '../../stores/quickOrder';
import PasteListCard from './PasteListCard';
import QuickOrderRows from './QuickOrderRows';
import useRowResults from './useRowResults';

const VIEWS = [
  { value: 'rows', title: 'Enter parts' },
  { value: 'paste', title: 'Paste a list' },
];

async function confirmClearRows(rowCount) {
  const isConfirmed = await confirm({
    title: 'Clear all rows?',
    message: `This discards ${plural(rowCount, 'row')}. Your cart is not changed.`,
    confirmTitle: 'Clear rows',
    danger: true,
  });
  if (isConfirmed) await clearRows();
}

function ValidRowsBar({ rows, results: { totalsBySku }, onAdd }) {
  const totals = [...totalsBySku.values()];
  const rowCount = rows.filter((row) => !isBlankRow(row)).length;
  const validRowCount = totals.reduce((sum, total) => sum + total.rowCount, 0);
  const label = rowCount > 0 ? `${validRowCount} of ${plural(rowCount, 'row')} valid` : 'Total';
  return (
    <TotalBar label={label} cents={calculateCatalogTotal(totals)}>
      <Button
        title="Add valid rows"
        size="lg"
        fill
        disabled={validRowCount === 0}
        onPress={onAdd}
      />
    </TotalBar>
  );
}

export default function QuickOrderScreen() {
  const isDesktop = useIsDesktop();
  const [view, setView] = useState('rows');
  const allRows = useQuickOrder((state) => state.rows);
  const rows = useMemo(() => allRows.slice(0, MAX_QUICK_ORDER_ROWS), [allRows]);
  const results = useRowResults(rows);
  const sendToCart = useSendToCart(useQuickOrder, () => addValidRows(results));

  const filledRowCount = allRows.filter((row) => !isBlankRow(row)).length;
  const showsRows = isDesktop || view === 'rows';
  const validRowsBar = <ValidRowsBar rows={rows} results={results} onAdd={sendToCart} />;
  const pasteCard = <PasteListCard onAppended={() => setView('rows')} />;

  return (
    <Screen
      title="Quick order"
      subtitle={isDesktop && 'Enter SKUs, your own part numbers, UPCs or manufacturers’ numbers.'}
      actions={
        filledRowCount > 0 && (
          <Button
            title="Clear all"
            variant="plain"
            size="sm"
            onPress={() => confirmClearRows(filledRowCount)}
          />
        )
      }
      aside={
        isDesktop && (
          <>
            <Card>{validRowsBar}</Card>
            {pasteCard}
          </>
        )
      }
      footer={!isDesktop && showsRows && validRowsBar}
    >
      {!isDesktop && (
        <Segments label="Entry method" options={VIEWS} value={view} onChange={setView} />
      )}
      {showsRows ? (
        <QuickOrderRows
          rows={rows}
          waitingRows={allRows.slice(MAX_QUICK_ORDER_ROWS)}
          results={results}
        />
      ) : (
        pasteCard
      )}
    </Screen>
  );
}
