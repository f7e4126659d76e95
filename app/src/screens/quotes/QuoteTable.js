// Quote summaries as a table, for a wide window.
import { StyleSheet } from 'react-native';
import { formatMoney, plural } from '@keyway/rules/format';
import { formatQuoteNumber } from '@keyway/rules/quotes';
import Column from '../../components/Column';
import Picture from '../../components/Picture';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Colors, Space } from '../../constants/theme';
import { STATUS_STYLES, describeQuoteTiming } from './quoteStatus';

/** Keyed by the name of the column's style. */
const COLUMN_TITLES = {
  quote: 'Quote',
  status: 'Status',
  timing: 'When',
  author: 'Started by',
  total: 'Quoted total',
};

export function QuoteTableHeading() {
  return (
    <Row style={[styles.row, styles.heading]} aria-hidden>
      {Object.entries(COLUMN_TITLES).map(([styleName, title]) => (
        <Text key={styleName} variant="tiny" color="quiet" style={styles[styleName]}>
          {title}
        </Text>
      ))}
    </Row>
  );
}

export function QuoteTableRow({ quote, onPress }) {
  const { number, status, firstProduct, lineCount, quotedTotalCents, createdByName } = quote;
  const isPriced = quotedTotalCents !== null;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row gap="md" style={styles.quote}>
        <Picture url={firstProduct?.thumbnailUrl} size={48} />
        <Column gap="none" fill>
          <Text strong>
            {formatQuoteNumber(number)} · {plural(lineCount, 'item')}
          </Text>
          <Text variant="small" color="quiet" numberOfLines={1}>
            {firstProduct?.name}
          </Text>
        </Column>
      </Row>
      <Row style={styles.status}>
        <Pill {...STATUS_STYLES[status]} />
      </Row>
      <Text style={styles.timing}>{describeQuoteTiming(quote)}</Text>
      <Text style={styles.author} numberOfLines={1}>
        {createdByName}
      </Text>
      <Text strong={isPriced} color={isPriced ? 'text' : 'quiet'} style={styles.total}>
        {isPriced ? formatMoney(quotedTotalCents) : 'Not priced'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingVertical: 12,
    paddingHorizontal: Space.md,
  },
  heading: { borderBottomWidth: 1, borderColor: Colors.border },
  quote: { flex: 1 },
  status: { width: 110 },
  timing: { width: 130 },
  author: { width: 160 },
  total: { width: 130, textAlign: 'right' },
});
