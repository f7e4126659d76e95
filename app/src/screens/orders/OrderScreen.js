import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import OrderDetails from './OrderDetails';
import useOrderQuery from './useOrderQuery';

export default function OrderScreen({ route }) {
  const query = useOrderQuery(route.params.id);
  if (query.data) return <OrderDetails order={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title="Order">
      <QueryState query={query} />
    </Screen>
  );
}
