import { useCallback, useRef } from 'react';
import { plural } from '@keyway/rules/format';
import { MAX_QUICK_ORDER_ROWS } from '@keyway/rules/limits';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { appendPartList } from '../../stores/quickOrder';
import { showError } from '../../stores/toast';
import QuickOrderRow, { QuickOrderHeading } from './QuickOrderRow';
import useListPaste from './useListPaste';

function handleListPaste(text) {
  try {
    appendPartList(text);
  } catch (error) {
    showError(error);
  }
}

const formatRow = ({ number, qtyText }) => `${number}, ${qtyText || 1}`;

/** The editable `rows`, with their `results` from `useRowResults`, and the `waitingRows` past the limit. */
export default function QuickOrderRows({ rows, waitingRows, results }) {
  const { resultsByRowId, totalsBySku, isUnreachable, query } = results;
  const container = useRef(null);
  const numberInputs = useRef([]);
  useListPaste(container, handleListPaste);

  const storeInputRef = useCallback((index, input) => {
    numberInputs.current[index] = input;
  }, []);
  const focusNextRow = useCallback((index) => numberInputs.current[index + 1]?.focus(), []);

  return (
    <Column ref={container}>
      {query.isError && (
        <Notice tone="error" message={query.error.message}>
          <Button title="Try again" variant="outline" size="sm" onPress={() => query.refetch()} />
        </Notice>
      )}
      {waitingRows.length > 0 && (
        <Notice
          title={`${plural(waitingRows.length, 'more row is', 'more rows are')} waiting below`}
          message={`Quick order takes ${MAX_QUICK_ORDER_ROWS} rows at a time. The rest move up when you add these.`}
        />
      )}
      <Card rows>
        <QuickOrderHeading />
        {rows.map((row, index) => {
          const result = resultsByRowId.get(row.id);
          return (
            <QuickOrderRow
              key={row.id}
              row={row}
              index={index}
              result={result}
              total={totalsBySku.get(result?.sku)}
              isUnreachable={isUnreachable}
              onInputRef={storeInputRef}
              onNext={focusNextRow}
            />
          );
        })}
      </Card>
      {waitingRows.length > 0 && (
        <Card title="Waiting">
          <Text selectable>{waitingRows.map(formatRow).join('\n')}</Text>
        </Card>
      )}
    </Column>
  );
}
