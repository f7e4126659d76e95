import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_COLUMNS, LINE_COLUMNS, PRICE_COLUMN } from '../constants/columns';
import { Radius, Size, Space } from '../constants/theme';
import useProductLink from '../hooks/useProductLink';
import useRowLayout from '../hooks/useRowLayout';
import AddButton from './AddButton';
import Column from './Column';
import PartNumbers from './PartNumbers';
import Picture from './Picture';
import Price from './Price';
import Row from './Row';
import StockLevel from './StockLevel';
import Text from './Text';
import Touchable from './Touchable';

const CORNER_BUTTON_WIDTH = 60;

/**
 * The row for a product in any list. It links to the product, and has an add button unless `controls`
 * (null for none) replaces it; `columns` gives their widths. `leading` is for a checkbox, `note` is
 * text or an element under the name, and `qty` is the quantity that stock is compared with.
 */
export default function ProductRow({
  product,
  priceCents,
  qty,
  leading,
  note,
  controls,
  columns = controls === undefined ? ADD_BUTTON_COLUMNS : LINE_COLUMNS,
  hideStock,
}) {
  const { isTable, hasPriceColumn } = useRowLayout(columns);
  const hasAddButton = controls === undefined && !product.discontinued;
  // In a narrow row the button lies over the link's corner, so the name gets the full width.
  const hasCornerButton = hasAddButton && !isTable;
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
                <Text strong numberOfLines={4} color={hovered ? 'brand' : 'text'}>
                  {product.name}
                </Text>
                <PartNumbers product={product} />
                {typeof note === 'string' && (
                  <Text variant="small" color="brand">
                    {note}
                  </Text>
                )}
                <View style={[styles.facts, hasCornerButton && styles.besideCornerButton]}>
                  {!hasPriceColumn && price}
                  {!hideStock && <StockLevel product={product} requestedQty={qty} />}
                  {typeof note !== 'string' && note}
                </View>
              </Column>
            </>
          )}
        </Touchable>
        {hasPriceColumn && <View style={styles.price}>{price}</View>}
        {isTable && controls === undefined && (
          <View style={styles.add}>
            <AddButton product={product} />
          </View>
        )}
        {hasCornerButton && <AddButton product={product} icon={null} style={styles.cornerButton} />}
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
  price: { width: PRICE_COLUMN.width },
  add: { minWidth: ADD_BUTTON_COLUMNS[0].width },
  besideCornerButton: {
    minHeight: Size.touch,
    justifyContent: 'center',
    marginRight: CORNER_BUTTON_WIDTH,
  },
  cornerButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: CORNER_BUTTON_WIDTH,
    paddingHorizontal: 0,
  },
});
