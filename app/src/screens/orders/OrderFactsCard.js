import { StyleSheet } from 'react-native';
import { DELIVERY_TITLES, formatAddressLines, formatPayMethod } from '@keyway/rules/order-format';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';

function LabeledText({ label, text }) {
  return (
    <Column gap="none">
      <Text variant="small" color="quiet">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

/** The checkout form of an order or approval request, read-only. */
export default function OrderFactsCard({ order }) {
  const { address, deliveryOption, poNumber, jobName } = order;
  return (
    <Card title="Details">
      <Row top wrap gap="md">
        <Column style={styles.addressColumn}>
          <LabeledText
            label="Ship to"
            text={[address.label, ...formatAddressLines(address)].join('\n')}
          />
        </Column>
        <Column gap="sm" style={styles.column}>
          <LabeledText label="Delivery" text={DELIVERY_TITLES[deliveryOption]} />
          <LabeledText label="Payment" text={formatPayMethod(order)} />
        </Column>
        <Column gap="sm" style={styles.column}>
          <LabeledText label="PO number" text={poNumber ?? 'None'} />
          <LabeledText label="Job" text={jobName ?? 'None'} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  addressColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
