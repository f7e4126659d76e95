import { useFocusEffect } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useScanTally } from '../../stores/scanTally';
import { PROBLEM_TITLES } from './UnresolvedScans';
import { describeNewScan } from './useScanConfirmation';

// A device without a vibration motor may reject the call.
const triggerHaptic = (type) => notificationAsync(type).catch(() => {});

const listProblems = ({ unresolved }) => unresolved.filter(({ status }) => status !== 'pending');

function reportChanges(state, previousState) {
  const confirmation = describeNewScan(state, previousState);
  if (confirmation) AccessibilityInfo.announceForAccessibility(confirmation);

  const problems = listProblems(state);
  if (problems.length > listProblems(previousState).length) {
    triggerHaptic(NotificationFeedbackType.Error);
    AccessibilityInfo.announceForAccessibility(PROBLEM_TITLES[problems.at(-1).status]);
  }
}

const subscribeToScans = () => useScanTally.subscribe(reportChanges);

export const confirmCodeRead = () => triggerHaptic(NotificationFeedbackType.Success);

/** While the screen is focused, announces each scan's result and vibrates when one fails. */
export default function useScanFeedback() {
  useFocusEffect(subscribeToScans);
}
