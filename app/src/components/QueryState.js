import useOnline from '../hooks/useOnline';
import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';

const REFUSALS = {
  403: { icon: 'lock-closed-outline', title: 'For admins only' },
  404: { icon: 'help-circle-outline', title: 'Nothing here' },
};

/** Shows `children(data)` once a query has data, and until then that it is loading, offline or failed. */
export default function QueryState({ query, children }) {
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="quiet"
        title="This needs a connection"
        message="It will load as soon as you are back online. Your cart, lists and scanner still work."
      />
    );
  }
  if (!query.error || query.isFetching) return <Loading />;

  const refusal = REFUSALS[query.error.status];
  if (refusal)
    return (
      <EmptyState
        {...refusal}
        tone="quiet"
        message={`${query.error.message} Go back, or check the link.`}
      />
    );
  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      tone="error"
      title="This did not load"
      message={query.error.message}
    >
      <Button title="Try again" variant="outline" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
