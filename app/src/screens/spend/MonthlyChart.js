import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatMoney } from '@keyway/rules/format';
import Card from '../../components/Card';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Colors, Radius, Size, Space } from '../../constants/theme';
import { formatMonth, listMonths } from './months';

const MAX_BAR_HEIGHT = 160;

/** Formats `cents` as "$840", "$12.4k" or "$1.2M". Hermes on iOS has no compact number notation. */
function formatCompactMoney(cents) {
  const dollars = Math.round(cents / 100);
  if (dollars >= 999_500) return `$${(dollars / 1_000_000).toFixed(1)}M`;
  if (dollars >= 99_950) return `$${Math.round(dollars / 1000)}k`;
  if (dollars >= 1000) return `$${(dollars / 1000).toFixed(1)}k`;
  return `$${dollars}`;
}

function MonthBar({ month, totalCents, maxCents, showsYear, onPress }) {
  return (
    <Touchable
      label={`${formatMonth(month)}: ${formatMoney(totalCents)}`}
      onPress={onPress}
      style={styles.month}
    >
      {totalCents > 0 && <Text variant="tiny">{formatCompactMoney(totalCents)}</Text>}
      <View
        style={[
          styles.bar,
          totalCents === 0 && styles.emptyBar,
          { height: (MAX_BAR_HEIGHT * totalCents) / maxCents },
        ]}
      />
      <Text variant="small" color="quiet" center>
        {formatMonth(month, { month: 'short' })}
        {'\n'}
        {showsYear ? month.slice(0, 4) : ' '}
      </Text>
    </Touchable>
  );
}

/** A bar per month of `period`. When the bars overflow, the chart starts scrolled to the last month. */
export default function MonthlyChart({ period, byMonth, onSelectMonth }) {
  const scrollViewRef = useRef(null);
  const centsByMonth = new Map(byMonth.map(({ name, totalCents }) => [name, totalCents]));
  const maxCents = Math.max(1, ...centsByMonth.values());
  return (
    <Card title="By month">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        contentContainerStyle={styles.chart}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        {listMonths(period).map((month, index) => (
          <MonthBar
            key={month}
            month={month}
            totalCents={centsByMonth.get(month) ?? 0}
            maxCents={maxCents}
            showsYear={index === 0 || month.endsWith('-01')}
            onPress={() => onSelectMonth(month)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  month: {
    flexGrow: 1,
    minWidth: Size.touch,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Space.xs,
    paddingTop: Space.xs,
    paddingHorizontal: 2,
    borderRadius: Radius.sm,
  },
  bar: {
    width: 34,
    minHeight: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: Colors.brand,
  },
  emptyBar: { backgroundColor: Colors.border },
});
