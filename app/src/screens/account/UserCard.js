import Card from '../../components/Card';
import Column from '../../components/Column';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Avatar from './Avatar';
import { ROLE_LABELS } from './roles';

export default function UserCard({ user }) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} isLarge />
        <Column gap="none" fill>
          <Text variant="heading">{user.name}</Text>
          <Text color="quiet">{user.account.companyName}</Text>
        </Column>
        <Pill title={ROLE_LABELS[user.role].title} tone="brand" />
      </Row>
    </Card>
  );
}
