import { StyleSheet } from 'react-native';
import Row from './Row';
import Text from './Text';

/** A label with its value across from it. Other props go to the value's Text. */
export default function Fact({ label, value, ...props }) {
  return (
    <Row top spread gap="md">
      <Text color="quiet" style={styles.label}>
        {label}
      </Text>
      <Text style={styles.value} {...props}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '60%' },
  value: { textAlign: 'right' },
});
