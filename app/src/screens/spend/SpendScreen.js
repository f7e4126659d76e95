import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useApiQuery from '../../hooks/useApiQuery';
import useDownload from '../../hooks/useDownload';
import MonthlyChart from './MonthlyChart';
import { formatPeriod, parsePeriod, toDateRange } from './months';
import PeriodPicker from './PeriodPicker';
import SpendBreakdown from './SpendBreakdown';

function Metric({ label, value, variant = 'title', color, style }) {
  return (
    <Column gap="none" style={[styles.metric, style]}>
      <Text variant="small" color="quiet">
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </Column>
  );
}

function SpendReport({ report, period, onChangePeriod }) {
  const { totalCents, deliveryFeeCents } = report;
  if (report.orderCount === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="No orders in this period"
        message={`There is no spend for ${formatPeriod(period)}. Choose other months above.`}
      />
    );
  }

  const jobRows = report.byJob.map((row) => ({ ...row, name: row.name ?? 'No job name' }));
  const categoryRows = [...report.byCategory];
  if (deliveryFeeCents > 0) categoryRows.push({ name: 'Delivery', totalCents: deliveryFeeCents });

  return (
    <>
      <Card>
        <Row wrap gap="md">
          <Metric
            label={`Spent · ${formatPeriod(period)}`}
            value={formatMoney(totalCents)}
            variant="display"
            style={styles.totalMetric}
          />
          <Metric
            label="Saved off list price"
            value={formatMoney(report.savingsCents)}
            color="success"
          />
          <Metric label="Orders" value={formatCount(report.orderCount)} />
        </Row>
      </Card>
      {period.from !== period.to && (
        <MonthlyChart
          period={period}
          byMonth={report.byMonth}
          onSelectMonth={(month) => onChangePeriod({ from: month, to: month })}
        />
      )}
      <Row wrap top gap="md">
        <SpendBreakdown title="By job" rows={jobRows} periodTotalCents={totalCents} />
        <SpendBreakdown title="By buyer" rows={report.byBuyer} periodTotalCents={totalCents} />
        <SpendBreakdown title="By category" rows={categoryRows} periodTotalCents={totalCents} />
      </Row>
    </>
  );
}

export default function SpendScreen({ navigation, route }) {
  const period = parsePeriod(route.params);
  const dateRange = toDateRange(period);
  const reportQuery = useApiQuery('/spend', dateRange);
  const download = useDownload();

  function handleExport() {
    download.mutate({
      path: '/orders/export.csv',
      query: dateRange,
      name: `keyway-order-lines-${period.from}-to-${period.to}.csv`,
    });
  }

  const exportButton = (
    <Button
      title="Export CSV"
      icon="download-outline"
      variant="tinted"
      size="sm"
      loading={download.isPending}
      onPress={handleExport}
    />
  );

  return (
    <Screen
      title="Spend"
      actions={reportQuery.data?.orderCount > 0 && exportButton}
      onRefresh={reportQuery.refetch}
    >
      <PeriodPicker period={period} onChange={navigation.setParams} />
      <QueryState query={reportQuery}>
        {(report) => (
          <SpendReport report={report} period={period} onChangePeriod={navigation.setParams} />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1 },
  totalMetric: { flexShrink: 1, flexBasis: 290 },
});
