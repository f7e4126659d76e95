import { StyleSheet, View } from 'react-native';
import { plural } from '@keyway/rules/format';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import MenuRow from '../../../components/MenuRow';
import Picture from '../../../components/Picture';
import Text from '../../../components/Text';
import { Size, Space } from '../../../constants/theme';
import useGo from '../../../hooks/useGo';
import useIsDesktop from '../../../hooks/useIsDesktop';

/**
 * Links to `categories` with their images: rows on a phone, and a grid on the desktop.
 * `isBesideFilters` makes the tiles fit the narrower column of a product list.
 */
export default function CategoryLinks({ categories, isBesideFilters }) {
  const go = useGo();
  const isDesktop = useIsDesktop();
  const isWide = useIsDesktop(Size.wideFrom);
  const getLinkProps = ({ id }) => ({ role: 'link', onPress: () => go('Categories', { id }) });

  if (!isDesktop) {
    return (
      <Card rows>
        {categories.map((category) => (
          <MenuRow
            key={category.id}
            leading={<Picture url={category.thumbnailUrl} size={56} />}
            title={category.name}
            detail={plural(category.productCount, 'product')}
            {...getLinkProps(category)}
          />
        ))}
      </Card>
    );
  }

  const cellWidth = isBesideFilters && !isWide ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <View key={category.id} style={[styles.cell, { width: cellWidth }]}>
          <Card style={styles.tile} {...getLinkProps(category)}>
            <Picture url={category.thumbnailUrl} size={isBesideFilters ? 88 : 112} />
            <Column gap="none">
              <Text strong center>
                {category.name}
              </Text>
              <Text variant="small" color="quiet" center>
                {plural(category.productCount, 'product')}
              </Text>
            </Column>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { padding: 6 },
  tile: { flexGrow: 1, alignItems: 'center', gap: Space.sm },
});
