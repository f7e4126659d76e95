import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListScreen from '../../components/ListScreen';
import Segments from '../../components/Segments';
import useGo from '../../hooks/useGo';
import usePagedQuery from '../../hooks/usePagedQuery';
import { useUser } from '../../stores/session';
import SummaryRow, { SummaryHeading } from '../orders/SummaryRow';
import { STATUS_STYLES } from './approvalStatus';

const TABS = [
  { value: 'pending', title: 'Waiting' },
  { value: 'closed', title: 'History' },
];

function ApprovalRow({ approval }) {
  const go = useGo();
  const { title, tone, icon } = STATUS_STYLES[approval.status];
  return (
    <SummaryRow
      record={approval}
      leading={<IconTile icon={icon} tone={tone} size={48} />}
      title={`Request ${approval.number}`}
      contents={plural(approval.lineCount, 'item')}
      status={{ title, tone }}
      totalCents={approval.requestedTotalCents}
      onPress={() => go('Approval', { id: approval.id })}
    />
  );
}

export default function ApprovalsScreen({ navigation, route }) {
  const go = useGo();
  const isAdmin = useUser().role === 'admin';
  const status = route.params?.tab === 'closed' ? 'closed' : 'pending';
  const query = usePagedQuery('/approvals', { status });
  const emptyMessage = isAdmin
    ? 'When an order is over a buyer’s spending limit, it comes here for you to approve.'
    : 'When an order is over your spending limit, you ask for approval at checkout and follow it here.';

  return (
    <ListScreen
      title="Approvals"
      query={query}
      actions={
        isAdmin && (
          <Button
            title="Spending limits"
            variant="plain"
            size="sm"
            onPress={() => go('SpendingLimits')}
          />
        )
      }
      top={
        <Segments
          label="Requests"
          options={TABS}
          value={status}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
      heading={<SummaryHeading title="Request" />}
      renderItem={(approval) => <ApprovalRow approval={approval} />}
      empty={
        <EmptyState
          icon="checkmark-done-circle-outline"
          title={status === 'pending' ? 'Nothing is waiting' : 'No past requests'}
          message={emptyMessage}
        />
      }
    />
  );
}
