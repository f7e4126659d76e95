import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import Column from '../../../components/Column';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { Colors, Radius, Size, Space } from '../../../constants/theme';

const MAX_TILE_CHARS = 12;
const COLLAPSED_TILE_COUNT = 12;
const COLLAPSED_ROW_COUNT = 5;

const getOptionLabel = ({ title, countText }) => `${title} (${countText})`;

function OptionTile({ option }) {
  const { title, countText, isSelected, onToggle } = option;
  return (
    <Touchable
      role="checkbox"
      label={getOptionLabel(option)}
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.tile, isSelected && styles.selectedTile]}
      hoverStyle={styles.hoveredTile}
    >
      <Text variant="small" strong color={isSelected ? 'onDark' : 'text'}>
        {title}
      </Text>
      <Text variant="small" color={isSelected ? 'onDark' : 'quiet'}>
        ({countText})
      </Text>
    </Touchable>
  );
}

export function OptionRow({ option }) {
  return (
    <Choice
      title={option.title}
      label={getOptionLabel(option)}
      checked={option.isSelected}
      onChange={option.onToggle}
      trailing={
        <Text variant="small" color="quiet">
          {option.countText}
        </Text>
      }
    />
  );
}

/**
 * One facet's options: tiles for short spec values such as sizes, and checkbox rows otherwise.
 * With `isStandalone` the group fills a sheet, so it has no heading and is never collapsed.
 */
export default function FacetGroup({ group, isStandalone }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { key, title, options } = group;
  const usesTiles =
    key.startsWith('spec:') && options.every((option) => option.title.length <= MAX_TILE_CHARS);
  const collapsedCount = usesTiles ? COLLAPSED_TILE_COUNT : COLLAPSED_ROW_COUNT;
  const isCollapsible = !isStandalone && options.length > collapsedCount + 1;
  const visibleOptions =
    isCollapsible && !isExpanded
      ? options.filter((option, index) => index < collapsedCount || option.isSelected)
      : options;
  const Option = usesTiles ? OptionTile : OptionRow;

  return (
    <Column gap="xs" role="group" aria-label={title}>
      {!isStandalone && (
        <Text strong level={3}>
          {title}
        </Text>
      )}
      <View style={usesTiles && styles.tiles}>
        {visibleOptions.map((option) => (
          <Option key={option.key} option={option} />
        ))}
      </View>
      {isCollapsible && (
        <Button
          title={isExpanded ? 'Show fewer' : `Show all ${options.length}`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="plain"
          size="sm"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: Space.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 76,
    minHeight: Size.touch,
    paddingHorizontal: Space.xs,
    backgroundColor: Colors.card,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.sm,
  },
  selectedTile: { backgroundColor: Colors.brand, borderColor: Colors.brand },
  hoveredTile: { borderColor: Colors.brand },
  toggle: { alignSelf: 'flex-start', marginLeft: -Space.xs, marginBottom: -Space.sm },
});
