import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { Space } from '../../constants/theme';

/** The button under a group of radio buttons that adds another option. */
export default function AddOptionButton(props) {
  return <Button icon="add" variant="plain" size="sm" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -Space.sm, marginLeft: -5, gap: 14 },
});
