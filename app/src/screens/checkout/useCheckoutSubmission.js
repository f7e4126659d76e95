import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { apiQuery, invalidate } from '../../hooks/useApiQuery';
import useGo from '../../hooks/useGo';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { tryRefreshCart } from '../../stores/cart';
import { discardCheckoutEdits, flushCheckoutEdits } from '../../stores/checkoutForm';
import { PAYMENT_TIMEOUT_MS } from '../orders/paymentState';

const MUTATION_KEY = ['checkout'];
const ORDER_TARGET = { path: '/orders', nextScreen: 'OrderConfirmation' };
const APPROVAL_TARGET = { path: '/approvals', nextScreen: 'Approval' };

async function postSubmission({ path, body, idempotencyKey }) {
  // An edit saved after the order would fill in the form of the next one.
  await flushCheckoutEdits();
  const headers = { 'Idempotency-Key': idempotencyKey };
  const record = await api.post(path, body, { headers, timeoutMs: PAYMENT_TIMEOUT_MS });
  queryClient.setQueryData(apiQuery(`${path}/${record.id}`).queryKey, record);
  discardCheckoutEdits();
  return record;
}

function refreshDependentData() {
  tryRefreshCart({ force: true });
  invalidate('/checkout', '/orders', '/approvals', '/home', '/frequent');
}

/**
 * Submits the checkout. `isUnconfirmed` means that no definite response arrived, so the order may
 * exist; `resendRequest` then repeats the same request with the same idempotency key.
 */
export default function useCheckoutSubmission() {
  const go = useGo();
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: postSubmission,
    onSettled: refreshDependentData,
  });

  function sendSubmission(submission) {
    // A double tap can arrive before the button renders as busy.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
    mutation.mutate(submission, {
      onSuccess: ({ id }) => go(submission.nextScreen, { id }, { replace: true }),
      onError: ({ code, body }) => {
        if (code !== 'payment_pending') return;
        go('OrderConfirmation', { id: body.orderId }, { replace: true });
      },
    });
  }

  const submitTo = (target, body) =>
    sendSubmission({ ...target, body, idempotencyKey: randomUUID() });

  return {
    placeOrder: (body) => submitTo(ORDER_TARGET, body),
    requestApproval: (body) => submitTo(APPROVAL_TARGET, body),
    resendRequest: () => sendSubmission(mutation.variables),
    clearError: () => {
      if (mutation.isError) mutation.reset();
    },
    isPending: mutation.isPending,
    isUnconfirmed: mutation.error?.isTemporary === true,
    error: mutation.error,
  };
}
