import { useFocusEffect } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { roundLineQty, useScanTally } from '../../stores/scanTally';
import { PROBLEM_TITLES } from './UnresolvedScans';

// A device without a vibration motor may reject the call.
const vibrate = (type) => notificationAsync(type).catch(() => {});

function reportChanges(state, previous) {
  const [latestLine] = state.lines;
  const previousScanTime = previous.lines[0]?.scannedAt ?? 0;
  if (latestLine?.scannedAt > previousScanTime) {
    const { qty } = roundLineQty(latestLine);
    AccessibilityInfo.announceForAccessibility(`${latestLine.product.name}, quantity ${qty}`);
  }

  const listProblems = ({ unresolved }) => unresolved.filter(({ status }) => status !== 'pending');
  const problems = listProblems(state);
  if (problems.length > listProblems(previous).length) {
    vibrate(NotificationFeedbackType.Error);
    AccessibilityInfo.announceForAccessibility(PROBLEM_TITLES[problems.at(-1).status]);
  }
}

const subscribeToScans = () => useScanTally.subscribe(reportChanges);

export const confirmCodeRead = () => vibrate(NotificationFeedbackType.Success);

/** While the screen is focused, announces each scan's result and vibrates when one fails. */
export default function useScanFeedback() {
  useFocusEffect(subscribeToScans);
}
