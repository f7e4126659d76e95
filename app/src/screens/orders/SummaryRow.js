import { StyleSheet, View } from 'react-native';
import { formatDate, formatMoney } from '@keyway/rules/format';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Colors } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';

const TABLE_MIN_WINDOW_WIDTH = 1150;
const CHEVRON_SIZE = 18;

const Detail = (props) => <Text variant="small" color="quiet" numberOfLines={1} {...props} />;

const ColumnTitle = (props) => <Text variant="tiny" color="quiet" {...props} />;

/** The column titles over SummaryRows, where those form a table. `title` is the first one. */
export function SummaryHeading({ title }) {
  if (!useIsDesktop(TABLE_MIN_WINDOW_WIDTH)) return null;
  return (
    <View aria-hidden style={[styles.row, styles.heading]}>
      <View style={styles.leadingCell} />
      <ColumnTitle style={styles.titleCell}>{title}</ColumnTitle>
      <Column fill>
        <ColumnTitle>Items</ColumnTitle>
      </Column>
      <ColumnTitle style={styles.statusCell}>Status</ColumnTitle>
      <ColumnTitle style={styles.totalCell}>Total</ColumnTitle>
      <View style={styles.chevronCell} />
    </View>
  );
}

/**
 * A list row for `record`, an order or approval request. `status` holds the props of its Pill and
 * `contents` describes its lines.
 */
export default function SummaryRow({
  record,
  leading,
  title,
  contents,
  status,
  totalCents,
  onPress,
}) {
  const isTable = useIsDesktop(TABLE_MIN_WINDOW_WIDTH);
  const { poNumber, jobName, buyerName } = record;
  const date = formatDate(record.placedAt ?? record.createdAt);
  const reference = [poNumber, jobName, buyerName].filter(Boolean).join(' · ');

  const tableCells = (
    <>
      <Column gap="none" style={styles.titleCell}>
        <Text strong>{title}</Text>
        <Detail>{date}</Detail>
      </Column>
      <Column gap="none" fill>
        <Text numberOfLines={1}>{contents}</Text>
        <Detail>{reference}</Detail>
      </Column>
      <View style={styles.statusCell}>
        <Pill {...status} />
      </View>
      <Text strong style={styles.totalCell}>
        {formatMoney(totalCents)}
      </Text>
    </>
  );

  const stackedCells = (
    <Column fill style={styles.stack}>
      <Row spread wrap>
        <Text strong>{title}</Text>
        <Text strong>{formatMoney(totalCents)}</Text>
      </Row>
      <Detail color="text">{contents}</Detail>
      <Detail>{reference}</Detail>
      <Row>
        <Pill {...status} />
        <Detail>{date}</Detail>
      </Row>
    </Column>
  );

  return (
    <Touchable role="link" style={styles.row} onPress={onPress}>
      <View style={styles.leadingCell}>{leading}</View>
      {isTable ? tableCells : stackedCells}
      <Icon name="chevron-forward" size={CHEVRON_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  heading: { borderBottomWidth: 1, borderColor: Colors.border },
  leadingCell: { width: 56, alignItems: 'center' },
  chevronCell: { width: CHEVRON_SIZE },
  stack: { gap: 3 },
  titleCell: { width: 140 },
  statusCell: { width: 140, alignItems: 'flex-start' },
  totalCell: { minWidth: 110, textAlign: 'right' },
});
