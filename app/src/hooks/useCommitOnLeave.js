import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { commitPendingEdit } from '../stores/pendingEdit';

/**
 * Commits a pending edit when the user leaves the screen or the app. Neither Android's Back button
 * nor a switch to another app blurs the focused input.
 */
export default function useCommitOnLeave() {
  const navigation = useNavigation();
  useEffect(() => {
    // `focusManager` keeps a Set of listeners, so each screen needs its own function.
    const handleLeave = () => commitPendingEdit();
    const unsubscribers = [
      navigation.addListener('beforeRemove', handleLeave),
      navigation.addListener('blur', handleLeave),
      focusManager.subscribe(handleLeave),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);
}
