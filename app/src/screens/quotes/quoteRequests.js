import { apiQuery } from '../../hooks/useApiQuery';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';

/** The paths whose responses a change to a quote makes stale. */
export const QUOTE_DEPENDENT_PATHS = ['/quotes', '/home'];

export const getQuotePath = (quoteId) => `/quotes/${encodeURIComponent(quoteId)}`;

export const getQuoteQueryKey = (quoteId) => apiQuery(getQuotePath(quoteId)).queryKey;

/** Stores a response in the query cache, so the Quote screen shows it without a request. */
export function cacheQuote(quote) {
  queryClient.setQueryData(getQuoteQueryKey(quote.id), quote);
}

/** Sends line `changes` and resolves to the quote. Rejects with the first refusal's message. */
export async function sendLineChanges(quoteId, changes) {
  const { outcomes, ...quote } = await api.put(`${getQuotePath(quoteId)}/lines`, { changes });
  const refusal = outcomes.find(({ status }) => status === 'refused');
  if (refusal) throw new Error(refusal.message);
  return quote;
}
