import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Space } from '../../constants/theme';
import Avatar from './Avatar';
import { ROLE_LABELS } from './roles';

export default function MemberRow({ member, isCurrentUser, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        <Avatar name={member.name} />
        <Column gap="xs" fill>
          <Row wrap style={styles.nameLine}>
            <Text strong>{isCurrentUser ? `${member.name} (you)` : member.name}</Text>
            <Pill
              title={ROLE_LABELS[member.role].title}
              tone={member.role === 'admin' ? 'brand' : 'quiet'}
            />
            {member.isInvited && <Pill title="Invited" tone="warning" />}
          </Row>
          <Text variant="small" color="quiet" numberOfLines={1}>
            {member.email}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingHorizontal: Space.md, paddingVertical: 12 },
  nameLine: { rowGap: Space.xs },
});
