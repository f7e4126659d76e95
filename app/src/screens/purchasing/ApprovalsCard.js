import { plural } from '@keyway/rules/format';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import useGo from '../../hooks/useGo';
import { useUser } from '../../stores/session';

/** The Home card for `count` pending requests: the account's for an admin, their own for a buyer. */
export default function ApprovalsCard({ count, style }) {
  const go = useGo();
  const isAdmin = useUser().role === 'admin';
  if (!count) return null;
  return (
    <Card rows style={style}>
      <MenuRow
        icon="hourglass-outline"
        tone="warning"
        title={`${plural(count, 'request')} waiting for ${isAdmin ? 'your approval' : 'approval'}`}
        detail={isAdmin ? 'Nothing is ordered until you decide' : 'Your admins have been notified'}
        onPress={() => go('Approvals')}
      />
    </Card>
  );
}
