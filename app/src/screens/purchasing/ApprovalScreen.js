import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import useApiQuery from '../../hooks/useApiQuery';
import { getPaymentPollInterval } from '../orders/paymentState';
import ApprovalDetails from './ApprovalDetails';

const DECISION_POLL_INTERVAL_MS = 10_000;

function getPollInterval({ state: { data: approval } }) {
  if (approval?.status !== 'pending') return false;
  return getPaymentPollInterval(approval.unpaidOrder) || DECISION_POLL_INTERVAL_MS;
}

export default function ApprovalScreen({ route }) {
  const path = `/approvals/${encodeURIComponent(route.params.id)}`;
  const query = useApiQuery(path, {}, { refetchInterval: getPollInterval });
  if (query.data)
    return <ApprovalDetails key={path} approval={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title="Request">
      <QueryState query={query} />
    </Screen>
  );
}
