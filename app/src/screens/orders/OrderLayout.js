import { StyleSheet } from 'react-native';
import { lineKey } from '@keyway/rules/cart';
import { plural } from '@keyway/rules/format';
import { TAX_NOTE } from '@keyway/rules/order-format';
import Card from '../../components/Card';
import LinesHeading from '../../components/LinesHeading';
import ListScreen from '../../components/ListScreen';
import Text from '../../components/Text';
import Totals from '../../components/Totals';
import { READ_ONLY_COLUMNS } from '../../constants/columns';
import { Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';
import OrderLine from './OrderLine';

/**
 * The layout of checkout, an order and an approval request: `top`, the lines, then a summary and
 * `aside`. `mainActions` go in the summary on the desktop and in the footer on a phone.
 */
export default function OrderLayout({ lines, totals, top, mainActions, aside, ...screenProps }) {
  const isDesktop = useIsDesktop();
  return (
    <ListScreen
      {...screenProps}
      items={lines}
      keyOf={lineKey}
      top={
        <>
          {top}
          <Text variant="heading" level={2} style={styles.linesTitle}>
            {plural(lines.length, 'item')}
          </Text>
        </>
      }
      heading={<LinesHeading columns={READ_ONLY_COLUMNS} />}
      renderItem={(line) => <OrderLine line={line} />}
      aside={
        <>
          <Card title="Summary">
            <Totals totals={totals} />
            {isDesktop && mainActions}
            <Text variant="small" color="quiet">
              {TAX_NOTE}
            </Text>
          </Card>
          {aside}
        </>
      }
      footer={!isDesktop && mainActions}
    />
  );
}

const styles = StyleSheet.create({ linesTitle: { marginTop: Space.xs, marginBottom: -Space.sm } });
