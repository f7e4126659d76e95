import { StyleSheet } from 'react-native';
import { formatMoney, plural } from '@keyway/rules/format';
import { formatQuoteNumber } from '@keyway/rules/quotes';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Picture from '../../components/Picture';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { STATUS_STYLES, describeQuoteTiming } from './quoteStatus';

/** A quote summary from GET /quotes. Other props go to the Touchable. */
export default function QuoteRow({ quote, ...touchableProps }) {
  const { number, status, firstProduct, lineCount, quotedTotalCents, createdByName } = quote;
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Picture url={firstProduct?.thumbnailUrl} size={56} />
      <Column fill style={styles.details}>
        <Row spread wrap>
          <Row>
            <Text strong>{formatQuoteNumber(number)}</Text>
            <Pill {...STATUS_STYLES[status]} />
          </Row>
          {quotedTotalCents !== null && <Text strong>{formatMoney(quotedTotalCents)}</Text>}
        </Row>
        <Text variant="small" numberOfLines={1}>
          {firstProduct?.name ?? 'No parts yet'}
        </Text>
        <Text variant="small" color="quiet" numberOfLines={1}>
          {[plural(lineCount, 'item'), describeQuoteTiming(quote), createdByName].join(' · ')}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  details: { gap: 2 },
});
