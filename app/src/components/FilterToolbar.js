import { StyleSheet } from 'react-native';
import { useUser } from '../stores/session';
import Button from './Button';
import FilterField from './FilterField';
import Row from './Row';

/** A FilterField, with an Import button for admins. Other props go to the field. */
export default function FilterToolbar({ onImport, ...fieldProps }) {
  const isAdmin = useUser()?.role === 'admin';
  return (
    <Row>
      <FilterField {...fieldProps} style={styles.field} />
      {isAdmin && (
        <Button
          title="Import"
          icon="cloud-upload-outline"
          variant="outline"
          size="sm"
          onPress={onImport}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
