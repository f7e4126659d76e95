import { formatCard, formatCardExpiry } from '@keyway/rules/order-format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Choice from '../../components/Choice';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import useGo from '../../hooks/useGo';
import { isPaymentOpen } from '../orders/paymentState';
import AddOptionButton from './AddOptionButton';
import NoPaymentNotice from './NoPaymentNotice';
import useAddCard from './useAddCard';

function UnpaidOrderNotice({ order }) {
  const go = useGo();
  if (!isPaymentOpen(order)) {
    return (
      <Notice
        tone="warning"
        title={`Order ${order.number} is waiting for payment`}
        message="The last card was not charged, and your cart is kept. Choose another way to pay, or try the card again."
      />
    );
  }
  return (
    <Notice title={`We are confirming the payment for order ${order.number}`}>
      <Button
        title="View status"
        variant="outline"
        onPress={() => go('OrderConfirmation', { id: order.id }, { replace: true })}
      />
    </Notice>
  );
}

export default function PaymentCard({ options, form, onChange }) {
  const { termsEnabled, cardsEnabled, cards, unpaidOrder } = options;
  const addCard = useAddCard();
  const hasChoices = termsEnabled || cards.length > 0;

  return (
    <Card title="Payment">
      {unpaidOrder && <UnpaidOrderNotice order={unpaidOrder} />}
      {!termsEnabled && !cardsEnabled && <NoPaymentNotice />}
      {hasChoices && (
        <Column gap="xs" role="radiogroup" aria-label="Payment">
          {termsEnabled && (
            <Choice
              role="radio"
              title="Account terms"
              detail="Billed to your company by invoice"
              checked={form.payMethod === 'terms'}
              onChange={() => onChange({ payMethod: 'terms' })}
            />
          )}
          {cards.map((card) => (
            <Choice
              key={card.id}
              role="radio"
              title={formatCard(card)}
              detail={formatCardExpiry(card)}
              disabled={card.isExpired}
              checked={card.id === form.paymentMethodId}
              onChange={() => onChange({ payMethod: 'card', paymentMethodId: card.id })}
            />
          ))}
        </Column>
      )}
      {cardsEnabled && (
        <AddOptionButton
          title="Add a card"
          loading={addCard.isPending}
          onPress={() => addCard.mutate({ selectForCheckout: true })}
        />
      )}
    </Card>
  );
}
