import { useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { Colors, Size, Space } from '../../../constants/theme';
import { useSearchInput } from './searchInput';

const THUMBNAIL_SIZE = 40;
const ROWS_ABOVE_HIGHLIGHT = 4;
// iOS and Android have no listbox role.
const LIST_ROLE = Platform.select({ web: 'listbox', default: 'list' });

export const SUGGESTION_LIST_ID = 'search-suggestions';

export const getOptionId = (index) => `${SUGGESTION_LIST_ID}-${index}`;

function Suggestion({ option, id, isHighlighted }) {
  return (
    <Touchable
      id={id}
      role="option"
      aria-selected={isHighlighted}
      tabIndex={Platform.select({ web: -1 })}
      onPress={option.onSelect}
      style={[styles.option, isHighlighted && styles.highlighted]}
    >
      <View style={styles.leading}>
        {option.icon ? (
          <Icon name={option.icon} />
        ) : (
          <Picture url={option.thumbnailUrl} size={THUMBNAIL_SIZE} />
        )}
      </View>
      <Column gap="none" fill>
        <Text numberOfLines={2} strong={Boolean(option.detail)}>
          {option.title}
        </Text>
        {Boolean(option.detail) && (
          <Text variant="small" color="quiet" numberOfLines={1}>
            {option.detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export default function SuggestionList({ options }) {
  const scrollRef = useRef(null);
  const highlightedKey = useSearchInput((state) => state.highlightedKey);
  const highlightedIndex = options.findIndex((option) => option.key === highlightedKey);

  useEffect(() => {
    const firstVisibleIndex = Math.max(0, highlightedIndex - ROWS_ABOVE_HIGHLIGHT);
    scrollRef.current.scrollTo({ y: firstVisibleIndex * Size.touch, animated: false });
  }, [highlightedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      id={SUGGESTION_LIST_ID}
      role={LIST_ROLE}
      aria-label="Suggestions"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => (
        <Suggestion
          key={option.key}
          option={option}
          id={getOptionId(index)}
          isHighlighted={index === highlightedIndex}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: Space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    paddingVertical: 6,
    paddingLeft: Space.sm,
    paddingRight: Space.md,
  },
  highlighted: { backgroundColor: Colors.brandTint },
  leading: { width: THUMBNAIL_SIZE, alignItems: 'center' },
});
