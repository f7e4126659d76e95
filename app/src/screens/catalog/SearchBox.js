import { useEffect, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MAX_SEARCH_CHARS } from '@keyway/rules/limits';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import Row from '../../components/Row';
import { Colors, Elevation, Radius, Size, Space } from '../../constants/theme';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import {
  closeSuggestions,
  dismissSearchInput,
  editDraft,
  moveHighlight,
  resetSearchInput,
  useSearchInput,
} from './search/searchInput';
import SuggestionList, { SUGGESTION_LIST_ID, getOptionId } from './search/SuggestionList';
import useSubmitSearch from './search/useSubmitSearch';
import useSuggestions from './search/useSuggestions';

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

function CaptureButtons() {
  const go = useGo();
  const isOnline = useOnline();
  return (
    <>
      <IconButton
        icon="camera-outline"
        label="Search with the camera"
        disabled={!isOnline}
        onPress={() => go('PhotoSearch', { source: 'camera' })}
      />
      <IconButton
        icon="image-outline"
        label="Search with a saved photo"
        disabled={!isOnline}
        onPress={() => go('PhotoSearch', { source: 'library' })}
      />
      <IconButton icon="barcode-outline" label="Scan a barcode" onPress={() => go('Scan')} />
    </>
  );
}

function Dropdown({ options }) {
  const { height } = useWindowDimensions();
  return (
    <View
      style={[styles.dropdown, { maxHeight: height * 0.8 }]}
      // Keeps the focus in the text field. A blur would unmount the option before its click.
      onMouseDown={(event) => event.preventDefault()}
    >
      <SuggestionList options={options} />
    </View>
  );
}

/**
 * The search field, which shows the submitted `query` until the user edits it. Its suggestions are a
 * dropdown on the desktop; on a phone the screen's SearchOverlay shows them.
 */
export default function SearchBox({ query = '' }) {
  const go = useGo();
  const inputRef = useRef(null);
  const isDesktop = useIsDesktop();
  const isWide = useIsDesktop(Size.page);
  const isOnline = useOnline();
  const { draft, isOpen, highlightedKey } = useSearchInput();
  const options = useSuggestions();
  const submitSearch = useSubmitSearch();

  const text = draft ?? query;
  const highlightedIndex = options.findIndex((option) => option.key === highlightedKey);
  const isExpanded = isOpen && isOnline && options.length > 0;
  const canClear = text !== '' && isOnline;

  // The cleanup function discards the draft when `query` changes, as on back navigation.
  useEffect(() => resetSearchInput, [query]);

  function handleSubmit() {
    if (highlightedIndex >= 0) options[highlightedIndex].onSelect();
    else if (text.trim() !== '') submitSearch(text.trim());
  }

  function handleKeyPress(event) {
    const { key } = event.nativeEvent;
    if (key === 'Escape') closeSuggestions();
    if (key in ARROW_STEPS) {
      event.preventDefault();
      moveHighlight(options, ARROW_STEPS[key]);
    }
  }

  /** Closing with the query cleared leaves the results for the start of the Search screen. */
  function handleClose() {
    dismissSearchInput();
    if (query !== '' && text === '') go('Search', {});
  }

  function handleClear() {
    inputRef.current.focus();
    editDraft('');
  }

  return (
    <Row gap="none">
      {isOpen && !isDesktop && (
        <IconButton
          icon="arrow-back"
          color="text"
          label="Close suggestions"
          onPress={handleClose}
          style={styles.close}
        />
      )}
      <Input
        ref={inputRef}
        label="Search products"
        hideLabel
        placeholder={getPlaceholder(isOnline, isWide)}
        icon={isOpen && !isDesktop ? undefined : 'search-outline'}
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={isExpanded}
        aria-controls={isExpanded ? SUGGESTION_LIST_ID : undefined}
        aria-activedescendant={highlightedIndex >= 0 ? getOptionId(highlightedIndex) : undefined}
        value={text}
        readOnly={!isOnline}
        maxLength={MAX_SEARCH_CHARS}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={editDraft}
        onFocus={() => editDraft(useSearchInput.getState().draft ?? query)}
        onBlur={isDesktop ? closeSuggestions : undefined}
        onKeyPress={handleKeyPress}
        onSubmitEditing={handleSubmit}
        style={styles.input}
        trailing={
          <>
            {canClear && (
              <IconButton
                icon="close-circle"
                color="quiet"
                label="Clear search"
                onPress={handleClear}
              />
            )}
            {(isDesktop || !canClear) && <CaptureButtons />}
          </>
        }
      />
      {isDesktop && isExpanded && <Dropdown options={options} />}
    </Row>
  );
}

function getPlaceholder(isOnline, isWide) {
  if (!isOnline) return 'Search is offline';
  return isWide ? 'Search by name, size, brand or part number' : 'Search products';
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  close: { marginLeft: -12 },
  dropdown: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    marginTop: Space.xs,
    overflow: 'hidden',
    backgroundColor: Colors.card,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.md,
    ...Elevation.floating,
  },
});
