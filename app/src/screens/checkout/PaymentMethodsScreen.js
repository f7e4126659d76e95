import { formatCard, formatCardExpiry } from '@keyway/rules/order-format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import MenuRow from '../../components/MenuRow';
import Pill from '../../components/Pill';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useApiQuery from '../../hooks/useApiQuery';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import { api } from '../../services/api';
import { confirm } from '../../stores/confirm';
import { useUser } from '../../stores/session';
import NoPaymentNotice from './NoPaymentNotice';
import useAddCard from './useAddCard';

function TermsCard({ account }) {
  const go = useGo();
  const rowProps = account.termsEnabled
    ? {
        detail: `Billed to ${account.companyName} by invoice`,
        trailing: <Pill title="Active" tone="success" />,
      }
    : { detail: 'Not set up. Contact support to apply.', onPress: () => go('Support') };
  return (
    <Card rows>
      <MenuRow icon="business-outline" title="Account terms" {...rowProps} />
    </Card>
  );
}

function SavedCardRow({ card }) {
  const removal = useAction(() => api.delete(`/payment-methods/${card.id}`), {
    refreshes: ['/payment-methods', '/checkout'],
    done: 'Card removed.',
  });

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: 'Remove this card?',
      message: `${formatCard(card)} will no longer be offered at checkout. Placed orders are not affected.`,
      confirmTitle: 'Remove card',
      danger: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <MenuRow
      icon="card-outline"
      tone={card.isExpired ? 'error' : 'brand'}
      title={formatCard(card)}
      detail={formatCardExpiry(card)}
      trailing={
        <IconButton
          icon="trash-outline"
          color="quiet"
          label={`Remove ${formatCard(card)}`}
          disabled={removal.isPending}
          onPress={handleRemove}
        />
      }
    />
  );
}

function SavedCards({ cards }) {
  return (
    <Section title="Your cards">
      <Card rows>
        {cards.map((card) => (
          <SavedCardRow key={card.id} card={card} />
        ))}
        {cards.length === 0 && (
          <EmptyState
            icon="card-outline"
            title="No saved cards"
            message="Add a card to pay with it at checkout."
          />
        )}
      </Card>
      <Text variant="small" color="quiet">
        Your cards pay only for your own orders. Keyway never stores a full card number.
      </Text>
    </Section>
  );
}

export default function PaymentMethodsScreen() {
  const { account } = useUser();
  const isDesktop = useIsDesktop();
  const isOnline = useOnline();
  const query = useApiQuery('/payment-methods');
  const addCard = useAddCard();

  const addButton = query.data?.cardsEnabled && (
    <Button
      title="Add a card"
      icon="add"
      disabled={!isOnline}
      loading={addCard.isPending}
      onPress={() => addCard.mutate({ selectForCheckout: false })}
    />
  );

  return (
    <Screen
      title="Payment methods"
      narrow
      onRefresh={query.refetch}
      actions={isDesktop && addButton}
      footer={!isDesktop && addButton}
    >
      <QueryState query={query}>
        {({ items, cardsEnabled }) => (
          <>
            {account.termsEnabled || cardsEnabled ? (
              <TermsCard account={account} />
            ) : (
              <NoPaymentNotice />
            )}
            {(cardsEnabled || items.length > 0) && <SavedCards cards={items} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
