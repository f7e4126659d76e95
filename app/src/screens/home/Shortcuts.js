import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { Space } from '../../constants/theme';
import useGo from '../../hooks/useGo';
import Grid from './Grid';

const SHORTCUTS = [
  { screenName: 'Categories', title: 'Categories', icon: 'grid-outline' },
  { screenName: 'QuickOrder', title: 'Quick order', icon: 'flash-outline' },
  { screenName: 'Frequent', title: 'Frequently purchased', icon: 'repeat-outline' },
  { screenName: 'Lists', title: 'Lists', icon: 'list-outline' },
  { screenName: 'Quotes', title: 'Quotes', icon: 'document-text-outline' },
  { screenName: 'RepairParts', title: 'Repair parts', icon: 'construct-outline' },
];

/** The phone's tiles. The desktop has these links in its side rail. */
export default function Shortcuts() {
  const go = useGo();
  return (
    <Grid columnCount={3}>
      {SHORTCUTS.map(({ screenName, title, icon }) => (
        <Card
          key={screenName}
          role="link"
          label={title}
          style={styles.tile}
          onPress={() => go(screenName)}
        >
          <IconTile icon={icon} size={36} />
          <Text variant="small" strong center maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, padding: Space.xs, paddingVertical: 10 },
});
