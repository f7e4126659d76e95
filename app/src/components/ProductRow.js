import { StyleSheet, View } from 'react-native';
import { Radius, Space } from '../constants/theme';
import useIsDesktop from '../hooks/useIsDesktop';
import useProductLink from '../hooks/useProductLink';
import AddButton from './AddButton';
import Column from './Column';
import PartNumbers from './PartNumbers';
import Picture from './Picture';
import Price from './Price';
import Row from './Row';
import StockLevel from './StockLevel';
import Text from './Text';
import Touchable from './Touchable';

/** From this window width a row has room for columns, also beside filters or a summary. */
export const TABLE_FROM = 1360;
export const PRICE_COLUMN = 176;

/**
 * The one way that a product is listed. It opens the product, and has an add button unless
 * `controls` (a stepper, a total; null for none) takes its place. `leading` is for a checkbox, `note`
 * is a line of text or an element under the name, and `qty` is what the stock is held against.
 */
export default function ProductRow({
  product,
  priceCents,
  qty,
  leading,
  note,
  controls,
  hideStock,
}) {
  const isTable = useIsDesktop(TABLE_FROM);
  const link = useProductLink(product);
  const price = <Price product={product} priceCents={priceCents} />;

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap={isTable ? 'md' : 'sm'}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <Touchable {...link} style={[styles.link, isTable && styles.linkInTable]} hoverStyle={null}>
          {({ hovered }) => (
            <>
              <Picture url={product.thumbnailUrl} size={isTable ? 72 : 64} />
              <Column fill style={styles.facts}>
                <Text strong numberOfLines={3} color={hovered ? 'brand' : 'text'}>
                  {product.name}
                </Text>
                <PartNumbers product={product} />
                {!isTable && price}
                {!hideStock && <StockLevel product={product} wanted={qty} />}
                {typeof note === 'string' ? (
                  <Text variant="small" color="brand">
                    {note}
                  </Text>
                ) : (
                  note
                )}
              </Column>
            </>
          )}
        </Touchable>
        {isTable && <View style={styles.price}>{price}</View>}
        {controls === undefined && (
          <View style={styles.add}>
            <AddButton product={product} />
          </View>
        )}
        {isTable && controls && <Row>{controls}</Row>}
      </Row>
      {!isTable && controls && (
        <Row wrap spread>
          {controls}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: 12 },
  leading: { marginHorizontal: -Space.sm },
  link: { flex: 1, flexDirection: 'row', gap: 12, borderRadius: Radius.sm },
  linkInTable: { alignItems: 'center' },
  facts: { gap: 2 },
  price: { width: PRICE_COLUMN },
  add: { minWidth: 76 },
});
