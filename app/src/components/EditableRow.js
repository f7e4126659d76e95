import { StyleSheet } from 'react-native';
import { Radius, Space } from '../constants/theme';
import useIsDesktop from '../hooks/useIsDesktop';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

/** A list row whose content opens its editor, with a delete button for the record called `name`. */
export default function EditableRow({ name, leading, onEdit, onDelete, children }) {
  const isDesktop = useIsDesktop();
  return (
    <Row gap="none" style={styles.row}>
      {leading}
      <Touchable accessibilityHint={`Edits ${name}`} style={styles.content} onPress={onEdit}>
        {children}
        {isDesktop && <Icon name="create-outline" size={22} color="brand" />}
      </Touchable>
      <IconButton icon="trash-outline" color="quiet" label={`Delete ${name}`} onPress={onDelete} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: Space.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    padding: Space.sm,
    borderRadius: Radius.sm,
  },
});
