import { useState } from 'react';
import { formatMoney } from '@keyway/rules/format';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import MenuRow from '../../components/MenuRow';
import Text from '../../components/Text';
import useApiQuery from '../../hooks/useApiQuery';
import useGo from '../../hooks/useGo';
import SpendingLimitsDialog from './SpendingLimitsDialog';

function BuyerRow({ buyer, onPress }) {
  const { name, orderLimitCents, monthlyLimitCents, monthSpentCents } = buyer;
  const limits = [];
  if (orderLimitCents !== null) limits.push(`${formatMoney(orderLimitCents)} an order`);
  if (monthlyLimitCents !== null) limits.push(`${formatMoney(monthlyLimitCents)} a month`);
  const hasLimits = limits.length > 0;
  const limitsText = hasLimits ? limits.join(' · ') : 'No limits';

  return (
    <MenuRow
      icon={hasLimits ? 'shield-checkmark-outline' : 'person-outline'}
      tone={hasLimits ? 'brand' : 'quiet'}
      title={name}
      detail={`${limitsText}\n${formatMoney(monthSpentCents)} ordered this month`}
      onPress={onPress}
    />
  );
}

export default function SpendingLimitsScreen() {
  const go = useGo();
  const query = useApiQuery('/spending-limits');
  const [selectedBuyer, setSelectedBuyer] = useState(null);

  return (
    <>
      <ListScreen
        title="Spending limits"
        narrow
        query={query}
        keyOf={(buyer) => buyer.userId}
        top={
          <Text color="quiet">
            An order over a limit waits for an admin to approve it. Limits include delivery, and
            monthly limits start again on the 1st. Admins have no limits.
          </Text>
        }
        renderItem={(buyer) => <BuyerRow buyer={buyer} onPress={() => setSelectedBuyer(buyer)} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="No buyers yet"
            message="Invite a buyer, then set their limits here."
          >
            <Button title="Go to members" onPress={() => go('Members')} />
          </EmptyState>
        }
      />
      {selectedBuyer && (
        <SpendingLimitsDialog buyer={selectedBuyer} onClose={() => setSelectedBuyer(null)} />
      )}
    </>
  );
}
