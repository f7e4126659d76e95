import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { KEEP_FOCUS_ON_SUBMIT_PROPS, PART_NUMBER_INPUT_PROPS } from '../../constants/inputs';
import { Size, Space } from '../../constants/theme';
import useDebounced from '../../hooks/useDebounced';
import useIsDesktop from '../../hooks/useIsDesktop';
import { isBlankRow, removeRow, updateRow } from '../../stores/quickOrder';
import RowResult, { StatusLine } from './RowResult';

const TYPING_PAUSE_MS = 1000;
const QTY_WIDTH = 76;

function RowStatus({ row, result, total, isUnreachable }) {
  const isTyping = useDebounced(row.number, TYPING_PAUSE_MS) !== row.number;
  if (isBlankRow(row)) return null;
  if (!result && isUnreachable) {
    return (
      <StatusLine
        icon="cloud-offline-outline"
        color="quiet"
        text="Saved. It is checked when you are back online."
      />
    );
  }
  // A partly typed number is not an error yet.
  if (!result || (isTyping && result.status === 'not_found')) {
    return <StatusLine icon="time-outline" color="quiet" text="Checking…" />;
  }
  return <RowResult rowId={row.id} result={result} total={total} />;
}

export function QuickOrderHeading() {
  const isTable = useIsDesktop(Size.wideFrom);
  return (
    <Row aria-hidden style={styles.row}>
      <Text variant="tiny" color="quiet" style={isTable ? styles.numberColumn : styles.fill}>
        Part number
      </Text>
      <Text variant="tiny" color="quiet" style={styles.qtyHeading}>
        Quantity
      </Text>
    </Row>
  );
}

/** `onInputRef(index, input)` receives the part number input; `onNext(index)` follows Enter in the quantity. */
function QuickOrderRow({ index, onInputRef, onNext, ...statusProps }) {
  const { row } = statusProps;
  const isTable = useIsDesktop(Size.wideFrom);
  const qtyInput = useRef(null);
  const status = <RowStatus {...statusProps} />;

  return (
    <Column gap="sm" style={styles.row}>
      <Row top>
        <Input
          {...PART_NUMBER_INPUT_PROPS}
          {...KEEP_FOCUS_ON_SUBMIT_PROPS}
          ref={(input) => onInputRef(index, input)}
          label={`Part number, row ${index + 1}`}
          hideLabel
          placeholder={index === 0 ? 'SKU or your number' : undefined}
          enterKeyHint="next"
          value={row.number}
          onChangeText={(number) => updateRow(row.id, { number })}
          onSubmitEditing={() => qtyInput.current.focus()}
          style={isTable ? styles.numberColumn : styles.fill}
        />
        <Input
          {...KEEP_FOCUS_ON_SUBMIT_PROPS}
          ref={qtyInput}
          label={`Quantity, row ${index + 1}`}
          hideLabel
          placeholder={isBlankRow(row) ? undefined : '1'}
          inputMode="numeric"
          enterKeyHint="next"
          selectTextOnFocus
          value={row.qtyText}
          onChangeText={(qtyText) => updateRow(row.id, { qtyText })}
          onSubmitEditing={() => onNext(index)}
          style={styles.qtyColumn}
        />
        {isTable && <View style={styles.statusColumn}>{status}</View>}
        <IconButton
          icon="close"
          color="quiet"
          label={`Remove row ${index + 1}`}
          tabIndex={-1}
          disabled={isBlankRow(row)}
          style={styles.remove}
          onPress={() => removeRow(row.id)}
        />
      </Row>
      {!isTable && status}
    </Column>
  );
}

// Results are recomputed on each keystroke, so props are compared by value.
export default memo(
  QuickOrderRow,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  row: { padding: 12 },
  fill: { flex: 1 },
  numberColumn: { width: 170 },
  qtyColumn: { width: QTY_WIDTH },
  qtyHeading: { width: QTY_WIDTH + Size.touch },
  statusColumn: {
    flex: 1,
    minHeight: Size.touch + 2,
    justifyContent: 'center',
    marginLeft: Space.sm,
  },
  remove: { marginHorizontal: -Space.xs },
});
