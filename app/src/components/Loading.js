import { ActivityIndicator, StyleSheet } from 'react-native';
import { Colors } from '../constants/theme';

export default function Loading() {
  return (
    <ActivityIndicator
      size="large"
      color={Colors.brand}
      aria-label="Loading"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { paddingVertical: 64 } });
