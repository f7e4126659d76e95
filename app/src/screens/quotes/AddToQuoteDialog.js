import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import usePagedQuery from '../../hooks/usePagedQuery';
import { api } from '../../services/api';
import { QUOTE_DEPENDENT_PATHS, cacheQuote, sendLineChanges } from './quoteRequests';
import QuoteRow from './QuoteRow';

export default function AddToQuoteDialog({ items, onAdded, onClose }) {
  const isOnline = useOnline();
  const draftsQuery = usePagedQuery('/quotes', { status: 'draft' });
  const lines = items.map(({ product, qty }) => ({ sku: product.sku, qty }));
  // A retry after a lost response reuses these ids, so the server does not add the lines twice.
  const [draftId] = useState(() => randomUUID());
  const [changesByQuoteId] = useState(() => new Map());

  /** A null `quoteId` creates a new draft. */
  function addLines(quoteId) {
    if (quoteId === null) return api.post('/quotes', { draftId, lines });
    if (!changesByQuoteId.has(quoteId)) {
      const changes = lines.map((line) => ({ ...line, id: randomUUID(), op: 'add' }));
      changesByQuoteId.set(quoteId, changes);
    }
    return sendLineChanges(quoteId, changesByQuoteId.get(quoteId));
  }

  const addAction = useAction(addLines, {
    refreshes: QUOTE_DEPENDENT_PATHS,
    onSuccess: (quote) => {
      cacheQuote(quote);
      onAdded(quote);
    },
    // A toast would be hidden behind the dialog, so the error is rendered inline.
    onError: () => {},
  });

  function renderDrafts({ items: drafts }) {
    if (drafts.length === 0) return null;
    return (
      <Card rows title="Add to a draft">
        {drafts.map((draft) => (
          <QuoteRow
            key={draft.id}
            quote={draft}
            disabled={addAction.isPending}
            onPress={() => addAction.mutate(draft.id)}
          />
        ))}
        {draftsQuery.hasNextPage && (
          <Button
            title="Show more"
            variant="plain"
            loading={draftsQuery.isFetchingNextPage}
            onPress={() => draftsQuery.fetchNextPage()}
          />
        )}
      </Card>
    );
  }

  const footer = (
    <Button
      title="Start a new quote"
      icon="add"
      fill
      disabled={!isOnline}
      loading={addAction.isPending}
      onPress={() => addAction.mutate(null)}
    />
  );

  return (
    <Dialog title="Add to a quote" onClose={onClose} footer={footer}>
      <Text color="quiet">
        Buying in volume? Our sales desk will price it for you. Nothing is sent until you submit the
        quote.
      </Text>
      {addAction.error && <Notice tone="error" message={addAction.error.message} />}
      <QueryState query={draftsQuery}>{renderDrafts}</QueryState>
    </Dialog>
  );
}
