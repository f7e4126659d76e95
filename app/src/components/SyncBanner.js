import { ScrollView, StyleSheet } from 'react-native';
import { plural } from '@keyway/rules/format';
import { Colors, Space } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import useOnline from '../hooks/useOnline';
import { dismissRefusals, useQueue } from '../stores/queue';
import { usePendingScanCount } from '../stores/scanTally';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

function ConnectionBanner() {
  const isOnline = useOnline();
  const queuedCount = useQueue(({ waiting, failures }) =>
    !isOnline || failures > 0 ? waiting.length : 0,
  );
  const waitingCount = queuedCount + usePendingScanCount();
  const statusText = isOnline ? 'Keyway is not answering' : 'You are offline';
  const isVisible = !isOnline || queuedCount > 0;
  useAnnouncement(isVisible && statusText);
  if (!isVisible) return null;
  return (
    <Row role="status" style={[styles.banner, styles.offline]}>
      <Icon name="cloud-offline-outline" color="warning" />
      <Text variant="small" strong color="warning">
        {statusText} ·{' '}
        {waitingCount > 0
          ? `${plural(waitingCount, 'change')} waiting to sync`
          : 'cart, lists and scanner still work'}
      </Text>
    </Row>
  );
}

function RefusalBanner() {
  const count = useQueue(({ refusals }) => refusals.length);
  const title = `${plural(count, 'change was', 'changes were')} not made`;
  useAnnouncement(count > 0 && title);
  if (count === 0) return null;

  const { refusals } = useQueue.getState();
  return (
    <Row role="alert" style={[styles.banner, styles.refused]}>
      <ScrollView style={styles.reasons} tabIndex={0}>
        <Text variant="small" strong color="error">
          {title}
        </Text>
        {refusals.map(({ change, label, refusal }) => (
          <Text key={change.id} variant="small">
            {label}: {refusal}
          </Text>
        ))}
      </ScrollView>
      <Button
        title="Dismiss"
        variant="danger"
        size="sm"
        onPress={() => dismissRefusals(refusals)}
      />
    </Row>
  );
}

/** Says that the device is offline and how much waits, and which changes the server refused and why. */
export default function SyncBanner() {
  return (
    <>
      <ConnectionBanner />
      <RefusalBanner />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: Space.md, paddingVertical: Space.sm },
  offline: { backgroundColor: Colors.warningTint },
  refused: { backgroundColor: Colors.errorTint },
  reasons: { maxHeight: 132 },
});
