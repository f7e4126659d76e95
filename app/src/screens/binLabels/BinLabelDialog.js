import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { formatCount } from '@keyway/rules/format';
import { binLabelForm } from '@keyway/rules/forms/bin-label';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import ProductSummary from '../../components/ProductSummary';
import Row from '../../components/Row';
import { PART_NUMBER_INPUT_PROPS } from '../../constants/inputs';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { showToast } from '../../stores/toast';
import { getLabelPath, reloadLabels } from './labelRequests';

/** Edits `label`, or creates a label, optionally for a given `product` or with an `initialCode`. */
export default function BinLabelDialog({ label, product, initialCode = '', onSaved, onClose }) {
  const knownProduct = label?.product ?? product;
  const packQty = knownProduct?.packQty ?? 1;
  const defaultValues = {
    sku: knownProduct?.sku ?? '',
    defaultQty: String(label?.defaultQty ?? packQty),
    location: label?.location ?? '',
    code: initialCode,
  };

  // A retry after a lost response reuses `requestId`, so the server creates one label.
  const [requestId] = useState(() => randomUUID());
  const form = useRuledForm(binLabelForm, defaultValues, async (values) => {
    const savedLabel = label
      ? await api.patch(getLabelPath(label.code), values)
      : await api.post('/bin-labels', { ...values, requestId });
    reloadLabels();
    showToast(`Saved label ${savedLabel.code} for ${savedLabel.product.name}.`);
    onSaved?.(savedLabel);
    onClose();
  });

  return (
    <FormDialog
      title={label ? `Label ${label.code}` : 'New bin label'}
      form={form}
      submitTitle="Save label"
      onClose={onClose}
    >
      {knownProduct && (
        <Row>
          <ProductSummary product={knownProduct} />
        </Row>
      )}
      {!product && (
        <Field
          form={form}
          name="sku"
          nextName="defaultQty"
          label="Part number"
          hint="A SKU, your own number, a UPC or the manufacturer’s number"
          {...PART_NUMBER_INPUT_PROPS}
        />
      )}
      <Field
        form={form}
        name="defaultQty"
        nextName="location"
        label="Quantity per scan"
        hint={packQty > 1 ? `Sold in ${formatCount(packQty)}s` : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Field
        form={form}
        name="location"
        nextName={label ? undefined : 'code'}
        label="Location (optional)"
        placeholder="Aisle 3, shelf B"
      />
      {!label && (
        <Field
          form={form}
          name="code"
          label="Label code (optional)"
          hint="Leave it empty for a new code, or enter the barcode already on the bin."
          {...PART_NUMBER_INPUT_PROPS}
        />
      )}
    </FormDialog>
  );
}
