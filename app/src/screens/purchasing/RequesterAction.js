import Button from '../../components/Button';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useGo from '../../hooks/useGo';
import useOnline from '../../hooks/useOnline';
import { api } from '../../services/api';
import { postCartUpdate } from '../../stores/cart';
import { confirm } from '../../stores/confirm';
import { APPROVAL_DEPENDENT_PATHS } from './approvalStatus';

const restoreToCart = (approvalId) => postCartUpdate(`/approvals/${approvalId}/restore`);

/** The buyer's action on their own request, in any status but approved. */
export default function RequesterAction({ approval }) {
  const go = useGo();
  const isOnline = useOnline();
  const withdrawal = useAction((approvalId) => api.post(`/approvals/${approvalId}/withdraw`), {
    refreshes: APPROVAL_DEPENDENT_PATHS,
  });
  const restoration = useAction(restoreToCart, {
    refreshes: ['/approvals'],
    done: 'The items are back in your cart.',
    onSuccess: () => go('Cart'),
  });

  async function handleWithdraw() {
    const isConfirmed = await confirm({
      title: 'Withdraw this request?',
      message: 'It can no longer be approved. You can put its items back in your cart.',
      confirmTitle: 'Withdraw',
    });
    if (isConfirmed) withdrawal.mutate(approval.id);
  }

  if (approval.restoredAt) return <Text color="quiet">These items went back in your cart.</Text>;
  if (approval.status === 'pending') {
    return (
      <Button
        title="Withdraw request"
        variant="outline"
        disabled={!isOnline}
        loading={withdrawal.isPending}
        onPress={handleWithdraw}
      />
    );
  }
  return (
    <Button
      title="Put back in cart"
      icon="cart-outline"
      size="lg"
      disabled={!isOnline}
      loading={restoration.isPending}
      onPress={() => restoration.mutate(approval.id)}
    />
  );
}
