import { addToCart } from '../stores/cartActions';
import Button from './Button';

/** Adds `qty` of a product, one pack unless given, to the cart. */
export default function AddButton({ product, qty = product.packQty, ...props }) {
  if (product.discontinued) return null;
  return (
    <Button
      title="Add"
      label={`Add ${product.name} to cart`}
      icon="cart-outline"
      variant="tinted"
      size="sm"
      onPress={() => addToCart([{ product, qty }])}
      {...props}
    />
  );
}
