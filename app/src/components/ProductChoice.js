import { StyleSheet } from 'react-native';
import { Space } from '../constants/theme';
import Button from './Button';
import Card from './Card';
import ProductSummary from './ProductSummary';
import StockLevel from './StockLevel';

/** One of the products that a part number may mean. `title` is the text of its button. */
export default function ProductChoice({ product, title = 'Choose', onChoose }) {
  return (
    <Card style={styles.choice}>
      <ProductSummary product={product} showPrice>
        {product.discontinued && <StockLevel product={product} />}
      </ProductSummary>
      <Button
        title={title}
        label={`${title}: SKU ${product.sku}`}
        variant="tinted"
        size="sm"
        disabled={product.discontinued}
        onPress={onChoose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', padding: Space.sm, gap: Space.sm },
});
