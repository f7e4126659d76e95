import { StyleSheet } from 'react-native';
import { formatCount } from '@keyway/rules/format';
import { Colors, Space } from '../constants/theme';
import Choice from './Choice';
import Text from './Text';

/** The heading of a list whose rows have checkboxes. `selection` comes from `useSelection`. */
export default function SelectAllRow({ selection }) {
  const selectedCount = selection.selectedItems.length;
  return (
    <Choice
      title="Select all"
      label="Select all"
      checked={selection.isAllSelected}
      onChange={selection.setAllSelected}
      style={styles.row}
      trailing={
        selectedCount > 0 && (
          <Text variant="small" strong color="brand">
            {formatCount(selectedCount)} selected
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: Space.md,
    borderRadius: 0,
    borderBottomWidth: 1,
    borderColor: Colors.border,
  },
});
