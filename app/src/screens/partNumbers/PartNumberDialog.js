import { ownPartNumberForm } from '@keyway/rules/forms/own-part-number';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import ProductSummary from '../../components/ProductSummary';
import Row from '../../components/Row';
import { PART_NUMBER_INPUT_PROPS } from '../../constants/inputs';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { showToast } from '../../stores/toast';
import { getPartNumberPath, reloadProductRows } from './partNumberRequests';

function reportSavedNumber({ number, product, isShadowed }) {
  if (isShadowed) {
    showToast(
      `Saved, but ${number} is also Keyway’s SKU for another part. Quick order and the scanner will find that part instead.`,
      { tone: 'error' },
    );
  } else {
    showToast(`${number} is now your number for ${product.name}.`);
  }
}

/** Sets the account's own number for `product`, or for a product that the user enters. */
export default function PartNumberDialog({ product, onClose }) {
  const defaultValues = { number: product?.ownPartNo ?? '', sku: product?.sku ?? '' };
  const form = useRuledForm(ownPartNumberForm, defaultValues, async ({ number, sku }) => {
    reportSavedNumber(await api.put(getPartNumberPath(number), { sku }));
    reloadProductRows();
    onClose();
  });

  return (
    <FormDialog
      title={product?.ownPartNo ? 'Edit part number' : 'Add a part number'}
      form={form}
      onClose={onClose}
    >
      {product ? (
        <Row>
          <ProductSummary product={product} />
        </Row>
      ) : (
        <Field
          form={form}
          name="sku"
          nextName="number"
          label="Keyway SKU"
          {...PART_NUMBER_INPUT_PROPS}
        />
      )}
      <Field
        form={form}
        name="number"
        label="Your part number"
        hint="Everyone in your company can search, scan and order by it."
        {...PART_NUMBER_INPUT_PROPS}
      />
    </FormDialog>
  );
}
