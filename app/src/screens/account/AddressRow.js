import { StyleSheet } from 'react-native';
import { formatAddressLines } from '@keyway/rules/order-format';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { Space } from '../../constants/theme';
import { useUser } from '../../stores/session';

export default function AddressRow({ address, onEdit, onDelete }) {
  const { role, account, prefs } = useUser();
  return (
    <Column gap="sm" style={styles.row}>
      <Row top gap="none">
        <Column gap="none" fill>
          <Text strong>{address.label}</Text>
          <Text color="quiet">{formatAddressLines(address).join('\n')}</Text>
        </Column>
        {role === 'admin' && (
          <>
            <IconButton icon="create-outline" label={`Edit ${address.label}`} onPress={onEdit} />
            <IconButton
              icon="trash-outline"
              color="quiet"
              label={`Delete ${address.label}`}
              onPress={onDelete}
            />
          </>
        )}
      </Row>
      <Row wrap>
        {address.nextDayEligible ? (
          <Pill title="Free next-day" tone="success" />
        ) : (
          <Pill title="2–5 business days" />
        )}
        {address.id === account.defaultAddressId && <Pill title="Company default" tone="brand" />}
        {address.id === prefs.defaultAddressId && <Pill title="My default" tone="brand" />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: Space.md, paddingRight: Space.sm } });
