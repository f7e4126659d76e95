import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import useApiQuery from '../../hooks/useApiQuery';
import DraftQuote from './DraftQuote';
import LockedQuote from './LockedQuote';
import { getQuotePath } from './quoteRequests';
import { QUOTE_POLL_INTERVAL_MS } from './quoteStatus';

/** Only these statuses change without a member's action: by the sales desk or by expiry. */
function getPollInterval({ state }) {
  return ['submitted', 'priced'].includes(state.data?.status) ? QUOTE_POLL_INTERVAL_MS : false;
}

export default function QuoteScreen({ route }) {
  const query = useApiQuery(getQuotePath(route.params.id), undefined, {
    refetchInterval: getPollInterval,
  });
  // The query keeps its last data after another member deletes the draft.
  const quote = query.error?.status === 404 ? undefined : query.data;

  if (!quote) {
    return (
      <Screen title="Quote">
        <QueryState query={{ ...query, data: quote }} />
      </Screen>
    );
  }
  if (quote.status === 'draft')
    return <DraftQuote key={quote.id} quote={quote} onRefresh={query.refetch} />;
  return <LockedQuote quote={quote} onRefresh={query.refetch} />;
}
