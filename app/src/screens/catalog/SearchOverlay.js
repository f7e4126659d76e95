import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { Colors, Space } from '../../constants/theme';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import { dismissSearchInput, resetSearchInput, useSearchInput } from './search/searchInput';
import SuggestionList from './search/SuggestionList';
import useSuggestions from './search/useSuggestions';

function listenForAndroidBack() {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismissSearchInput();
    return true;
  });
  return () => subscription.remove();
}

function SuggestionPanel() {
  const options = useSuggestions();
  useFocusEffect(listenForAndroidBack);
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]} accessibilityViewIsModal>
      {options.length > 0 ? (
        <SuggestionList options={options} />
      ) : (
        <Text color="quiet" style={styles.hint}>
          Search by name, size, brand, part number or barcode.
        </Text>
      )}
    </View>
  );
}

/** On a phone, the suggestions of the header's SearchBox. Pass it as the screen's `overlay`. */
export default function SearchOverlay() {
  const isOpen = useSearchInput((state) => state.isOpen);
  const isFocused = useIsFocused();
  const isDesktop = useIsDesktop();
  const isOnline = useOnline();

  // The cleanup function runs when the screen loses focus.
  useFocusEffect(useCallback(() => resetSearchInput, []));

  return isOpen && isFocused && isOnline && !isDesktop ? <SuggestionPanel /> : null;
}

const styles = StyleSheet.create({
  panel: { backgroundColor: Colors.card },
  hint: { padding: Space.md },
});
