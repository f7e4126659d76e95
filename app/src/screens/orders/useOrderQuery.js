import useApiQuery from '../../hooks/useApiQuery';
import { getPaymentPollInterval } from './paymentState';

export default function useOrderQuery(orderId) {
  const refetchInterval = ({ state }) => getPaymentPollInterval(state.data);
  return useApiQuery(`/orders/${encodeURIComponent(orderId)}`, {}, { refetchInterval });
}
