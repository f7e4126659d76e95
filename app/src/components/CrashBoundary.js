import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';

/** Shows a way on when what is inside it throws. `onLeave` offers to go back; `onRetry` replaces a plain retry. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { children, onLeave, onRetry = () => this.setState({ crashed: false }) } = this.props;
    if (!this.state.crashed) return children;
    return (
      <View style={styles.page}>
        <EmptyState
          role="alert"
          icon="construct-outline"
          tone="error"
          title="This screen ran into a problem"
          message="Your cart, lists and scans are safe."
        >
          {onLeave && <Button title="Go back" variant="outline" onPress={onLeave} />}
          <Button title="Try again" onPress={onRetry} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: Colors.ground },
});
