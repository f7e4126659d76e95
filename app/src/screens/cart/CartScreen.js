import { lineKey } from '@keyway/rules/cart';
import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import LinesHeading from '../../components/LinesHeading';
import ListScreen from '../../components/ListScreen';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TotalBar from '../../components/TotalBar';
import Totals from '../../components/Totals';
import { LINE_COLUMNS } from '../../constants/columns';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import useRefreshQuery from '../../hooks/useRefreshQuery';
import { refreshCart, useCart } from '../../stores/cart';
import { removeLines } from '../../stores/cartActions';
import { confirm } from '../../stores/confirm';
import { useUnsentScanCount } from '../../stores/scanTally';
import AddToListButton from '../lists/AddToListButton';
import AddToQuoteButton from '../quotes/AddToQuoteButton';
import UnsentScansNotice from '../scan/UnsentScansNotice';
import CartLine from './CartLine';

function EmptyCart() {
  const go = useGo();
  return (
    <EmptyState
      icon="cart-outline"
      title="Your cart is empty"
      message="Scan your bins, type the part numbers you know, or browse the catalog."
    >
      <Button title="Browse categories" onPress={() => go('Categories')} />
      <Button title="Quick order" variant="outline" onPress={() => go('QuickOrder')} />
    </EmptyState>
  );
}

async function emptyCart(lines) {
  const agreed = await confirm({
    title: 'Empty the cart?',
    message: `This removes ${plural(lines.length, 'item')}, on all your devices.`,
    confirmTitle: 'Empty cart',
    danger: true,
  });
  if (agreed) await removeLines(lines);
}

export default function CartScreen() {
  const go = useGo();
  const isOnline = useOnline();
  const isDesktop = useIsDesktop();
  const lines = useCart((cart) => cart.lines);
  const totals = useCart((cart) => cart.totals);
  const isLoaded = useCart((cart) => cart.loaded);
  const unsentScanCount = useUnsentScanCount();
  const refreshQuery = useRefreshQuery(['cart'], () => refreshCart({ force: true }));

  const hasLines = lines.length > 0;
  const checkoutButton = (
    <Button title="Check out" size="lg" fill={!isDesktop} onPress={() => go('Checkout')} />
  );
  const summary = (
    <Card title="Summary">
      <Totals totals={totals} />
      {isDesktop && checkoutButton}
      {!isOnline && (
        <Text variant="small" color="quiet">
          Your changes are saved on this device. You can place the order once you are back online.
        </Text>
      )}
      <Row wrap>
        <AddToListButton title="Save as list" items={lines} variant="tinted" size="sm" fill />
        <AddToQuoteButton
          title="Get a quote"
          items={lines}
          opensQuote
          variant="tinted"
          size="sm"
          fill
        />
      </Row>
    </Card>
  );

  return (
    <ListScreen
      title="Cart"
      actions={
        hasLines && (
          <Button title="Empty cart" variant="plain" size="sm" onPress={() => emptyCart(lines)} />
        )
      }
      top={unsentScanCount > 0 && <UnsentScansNotice count={unsentScanCount} />}
      items={lines}
      keyOf={lineKey}
      heading={<LinesHeading columns={LINE_COLUMNS} />}
      renderItem={(line) => <CartLine line={line} />}
      empty={
        isLoaded ? (
          <EmptyCart />
        ) : (
          <QueryState query={refreshQuery}>{() => <EmptyCart />}</QueryState>
        )
      }
      onRefresh={refreshQuery.refetch}
      aside={hasLines && summary}
      footer={
        hasLines &&
        !isDesktop && (
          <TotalBar label={`Total · ${plural(lines.length, 'item')}`} cents={totals.totalCents}>
            {checkoutButton}
          </TotalBar>
        )
      }
    />
  );
}
