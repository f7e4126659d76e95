import Text from './Text';

/** The line under a product's name: its brand, its SKU and the account's own number for it. */
export default function PartNumbers({ product: { mfrName, sku, ownPartNo }, ...props }) {
  return (
    <Text variant="small" color="quiet" {...props}>
      {[mfrName, `SKU ${sku}`, ownPartNo && `Your no. ${ownPartNo}`].filter(Boolean).join(' · ')}
    </Text>
  );
}
