import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney, plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { Colors, Radius } from '../../constants/theme';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 25;

function BreakdownRow({ row: { name, orderCount, totalCents, savingsCents }, periodTotalCents }) {
  const sharePct = Math.round((100 * totalCents) / Math.max(1, periodTotalCents));
  const details = [`${sharePct}%`];
  if (orderCount) details.push(plural(orderCount, 'order'));
  if (savingsCents) details.push(`${formatMoney(savingsCents)} saved`);

  return (
    <Column gap="xs">
      <Row spread top gap="md">
        <Text>{name}</Text>
        <Text strong style={styles.amount}>
          {formatMoney(totalCents)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.share, { width: `${sharePct}%` }]} />
      </View>
      <Text variant="small" color="quiet">
        {details.join(' · ')}
      </Text>
    </Column>
  );
}

/** Lists `rows` of `{ name, totalCents, orderCount?, savingsCents? }` with their share of `periodTotalCents`. */
export default function SpendBreakdown({ title, rows, periodTotalCents }) {
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card title={title} style={styles.card}>
      {rows.slice(0, visibleRowCount).map((row, index) => (
        <BreakdownRow key={index} row={row} periodTotalCents={periodTotalCents} />
      ))}
      {rows.length > visibleRowCount && (
        <Button
          title="Show more"
          label={`Show more: ${title}`}
          variant="plain"
          size="sm"
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  amount: { flexShrink: 0 },
  track: { height: 6, borderRadius: Radius.round, backgroundColor: Colors.quietTint },
  share: { height: 6, minWidth: 6, borderRadius: Radius.round, backgroundColor: Colors.brand },
});
