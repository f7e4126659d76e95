import { StyleSheet } from 'react-native';
import { PRICE_COLUMN } from '../constants/columns';
import { Colors } from '../constants/theme';
import useRowLayout from '../hooks/useRowLayout';
import Row from './Row';
import Text from './Text';

function ColumnTitle({ title, width, isRightAligned, style }) {
  return (
    <Text variant="tiny" color="quiet" style={[{ width }, isRightAligned && styles.right, style]}>
      {title}
    </Text>
  );
}

/** The column titles over ProductRows that have the same `columns`, where those form a table. */
export default function LinesHeading({ columns }) {
  const { isTable, hasPriceColumn } = useRowLayout(columns);
  if (!isTable) return null;
  return (
    <Row gap="md" style={styles.heading} aria-hidden>
      <ColumnTitle title="Item" style={styles.item} />
      {hasPriceColumn && <ColumnTitle {...PRICE_COLUMN} />}
      <Row>
        {columns.map((column) => (
          <ColumnTitle key={column.title} {...column} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { padding: 12, borderBottomWidth: 1, borderColor: Colors.border },
  item: { flex: 1 },
  right: { textAlign: 'right' },
});
