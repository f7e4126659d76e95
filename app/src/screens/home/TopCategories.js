import { StyleSheet } from 'react-native';
import { plural } from '@keyway/rules/format';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Picture from '../../components/Picture';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { Size, Space } from '../../constants/theme';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import Grid from './Grid';

export default function TopCategories({ categories }) {
  const go = useGo();
  const isWide = useIsDesktop(Size.wideFrom);
  if (categories.length === 0) return null;

  const seeAllAction = {
    title: 'See all',
    label: 'See all categories',
    onPress: () => go('Categories'),
  };
  return (
    <Section title="Top categories" action={seeAllAction}>
      <Grid columnCount={isWide ? 6 : 3} gap={isWide ? 'md' : 'sm'}>
        {categories.map(({ id, name, thumbnailUrl, productCount }) => (
          <Card key={id} role="link" style={styles.tile} onPress={() => go('Categories', { id })}>
            {thumbnailUrl ? (
              <Picture url={thumbnailUrl} size={isWide ? 96 : 72} />
            ) : (
              <IconTile icon="grid-outline" />
            )}
            <Text variant="small" strong center maxFontSizeMultiplier={1.2} style={styles.name}>
              {name}
            </Text>
            {isWide && (
              <Text variant="small" color="quiet">
                {plural(productCount, 'product')}
              </Text>
            )}
          </Card>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, padding: Space.xs, paddingVertical: 12 },
  name: { marginTop: Space.sm },
});
