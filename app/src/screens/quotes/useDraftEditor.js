import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { applyLineChange } from '@keyway/rules/lines';
import useAction from '../../hooks/useAction';
import { invalidate } from '../../hooks/useApiQuery';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { showError, showRemovalToast } from '../../stores/toast';
import {
  QUOTE_DEPENDENT_PATHS,
  cacheQuote,
  getQuotePath,
  getQuoteQueryKey,
  sendLineChanges,
} from './quoteRequests';

const NOTE_SAVE_DELAY_MS = 700;

const toDraftLine = (line) => ({
  ...line,
  quotedPriceCents: null,
  unitPriceCents: line.product.priceCents,
});

/** Applies `change` to the cached quote, so the screen shows it before the server responds. */
async function applyOptimistically(quoteId, change, product) {
  const queryKey = getQuoteQueryKey(quoteId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (quote) => {
    const { lines } = applyLineChange(quote.lines, change, product);
    return { ...quote, lines: lines.map(toDraftLine) };
  });
}

/** Edits draft `quote`. Each edit is shown immediately and saved in order. */
export default function useDraftEditor(quote) {
  const path = getQuotePath(quote.id);
  const [typedNote, setTypedNote] = useState(null);
  const noteTimer = useRef(null);
  const hasFailedEdit = useRef(false);
  const [pendingSaves] = useState(() => new Set());
  // Mutations with the same scope run one at a time.
  const saveMutation = useMutation({
    scope: { id: path },
    mutationFn: (sendRequest) => sendRequest(),
  });

  /** After the last pending save the quote is fetched again, which also reverts a failed edit. */
  async function saveEdit(sendRequest) {
    const pendingSave = saveMutation.mutateAsync(sendRequest);
    pendingSaves.add(pendingSave);
    try {
      await pendingSave;
    } catch (error) {
      hasFailedEdit.current = true;
      throw error;
    } finally {
      pendingSaves.delete(pendingSave);
      if (pendingSaves.size === 0) invalidate(...QUOTE_DEPENDENT_PATHS);
    }
  }

  function changeLine(op, { product, qty }) {
    const change = { id: randomUUID(), op, sku: product.sku, qty };
    applyOptimistically(quote.id, change, product);
    return saveEdit(() => sendLineChanges(quote.id, [change]));
  }

  const addLine = (line) => changeLine('add', line);

  const setLineQty = (line, qty) => changeLine('set', { ...line, qty }).catch(showError);

  function removeLine(line) {
    const restoreLine = () => addLine(line).catch(showError);
    changeLine('remove', line).then(() => showRemovalToast(line.product, restoreLine), showError);
  }

  // The timer is not cleared on unmount, so leaving the screen still saves the note.
  function changeNote(note) {
    setTypedNote(note);
    clearTimeout(noteTimer.current);
    noteTimer.current = setTimeout(() => {
      saveEdit(() => api.patch(path, { note })).catch(showError);
    }, NOTE_SAVE_DELAY_MS);
  }

  /** The first call after a failed edit rejects, because submitting cannot be undone. */
  async function submitDraft() {
    clearTimeout(noteTimer.current);
    await Promise.allSettled(pendingSaves);
    if (typedNote !== null) await api.patch(path, { note: typedNote });
    if (hasFailedEdit.current) {
      hasFailedEdit.current = false;
      throw new Error('One of your changes was not saved. Check the quote, then submit again.');
    }
    return api.post(`${path}/submit`);
  }

  const submitAction = useAction(submitDraft, {
    refreshes: QUOTE_DEPENDENT_PATHS,
    done: 'Sent to the sales desk.',
    onSuccess: cacheQuote,
  });

  return {
    note: typedNote ?? quote.note,
    changeNote,
    addLine,
    setLineQty,
    removeLine,
    submitAction,
  };
}
