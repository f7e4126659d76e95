import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { formatCount } from '@keyway/rules/format';
import { QUOTE_STATUSES } from '@keyway/rules/quotes';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipBar from '../../components/ChipBar';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import { Size } from '../../constants/theme';
import useAction from '../../hooks/useAction';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import usePagedQuery from '../../hooks/usePagedQuery';
import usePlaceholderData from '../../hooks/usePlaceholderData';
import { api } from '../../services/api';
import { QUOTE_DEPENDENT_PATHS, cacheQuote } from './quoteRequests';
import QuoteRow from './QuoteRow';
import { QUOTE_POLL_INTERVAL_MS, STATUS_STYLES } from './quoteStatus';
import { QuoteTableHeading, QuoteTableRow } from './QuoteTable';

function formatChipTitle(status, quoteCount) {
  const { title } = STATUS_STYLES[status];
  return quoteCount > 0 ? `${title} · ${formatCount(quoteCount)}` : title;
}

function StatusFilter({ selectedStatus, counts, onChange }) {
  return (
    <ChipBar>
      <Chip title="All" selected={!selectedStatus} onPress={() => onChange(undefined)} />
      {QUOTE_STATUSES.map((status) => (
        <Chip
          key={status}
          title={formatChipTitle(status, counts?.[status])}
          selected={status === selectedStatus}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipBar>
  );
}

export default function QuotesScreen({ navigation, route }) {
  const go = useGo();
  const isOnline = useOnline();
  const isTable = useIsDesktop(Size.wideFrom);
  const RowComponent = isTable ? QuoteTableRow : QuoteRow;
  const status = QUOTE_STATUSES.find((candidate) => candidate === route.params?.status);
  const query = usePagedQuery(
    '/quotes',
    { status },
    { refetchInterval: QUOTE_POLL_INTERVAL_MS, placeholderData: usePlaceholderData() },
  );
  // A retry after a lost response reuses `draftId`, so the server creates one draft.
  const [draftId, setDraftId] = useState(() => randomUUID());
  const createAction = useAction(() => api.post('/quotes', { draftId }), {
    refreshes: QUOTE_DEPENDENT_PATHS,
    onSuccess: (quote) => {
      setDraftId(randomUUID());
      cacheQuote(quote);
      go('Quote', { id: quote.id });
    },
  });
  const createButtonProps = {
    icon: 'add',
    disabled: !isOnline,
    loading: createAction.isPending,
    onPress: () => createAction.mutate(),
  };

  return (
    <ListScreen
      title="Quotes"
      actions={<Button title="New quote" variant="tinted" {...createButtonProps} />}
      top={
        <StatusFilter
          selectedStatus={status}
          counts={query.data?.counts}
          onChange={(newStatus) => navigation.setParams({ status: newStatus })}
        />
      }
      heading={isTable && <QuoteTableHeading />}
      query={query}
      renderItem={(quote) => (
        <RowComponent quote={quote} onPress={() => go('Quote', { id: quote.id })} />
      )}
      empty={
        <EmptyState
          icon="document-text-outline"
          title={status ? `No ${status} quotes` : 'No quotes yet'}
          message="Ask our sales desk to price a large order. Start here, or from a product, a list or your cart."
        >
          <Button title="Start a quote" {...createButtonProps} />
        </EmptyState>
      }
    />
  );
}
