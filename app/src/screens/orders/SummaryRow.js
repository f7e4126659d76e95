import { StyleSheet, View } from 'react-native';
import { formatDate, formatMoney } from '@keyway/rules/format';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useIsDesktop from '../../hooks/useIsDesktop';

const TABLE_MIN_WINDOW_WIDTH = 1150;

const Detail = (props) => <Text variant="small" color="quiet" numberOfLines={1} {...props} />;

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
  const reference = [poNumber, jobName].filter(Boolean).join(' · ');

  const tableCells = (
    <>
      <Column gap="none" style={styles.titleCell}>
        <Text strong>{title}</Text>
        <Detail>{date}</Detail>
      </Column>
      <Column gap="none" fill>
        <Text numberOfLines={1}>{contents}</Text>
        <Detail>{[buyerName, reference].filter(Boolean).join(' · ')}</Detail>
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
      {reference !== '' && <Detail>{reference}</Detail>}
      <Row>
        <Pill {...status} />
        <Detail>{`${date} · ${buyerName}`}</Detail>
      </Row>
    </Column>
  );

  return (
    <Touchable role="link" style={styles.row} onPress={onPress}>
      {leading}
      {isTable ? tableCells : stackedCells}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  stack: { gap: 3 },
  titleCell: { width: 140 },
  statusCell: { width: 140, alignItems: 'flex-start' },
  totalCell: { minWidth: 110, textAlign: 'right' },
});
