import { plural } from '@keyway/rules/format';
import { LABELS_PER_SHEET, labelSheetForm } from '@keyway/rules/forms/bin-label';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import Text from '../../components/Text';
import useDownload from '../../hooks/useDownload';
import useRuledForm from '../../hooks/useRuledForm';

/** Downloads the PDF of `labelCount` labels. `selection` is `{ code: [...] }` or `{ q }`. */
export default function PrintLabelsDialog({ selection, labelCount, onClose }) {
  const download = useDownload();
  const form = useRuledForm(labelSheetForm, { start: '1' }, async ({ start }) => {
    await download.mutateAsync({
      path: '/bin-label-sheets',
      query: { ...selection, start },
      name: 'bin-labels.pdf',
    });
    onClose();
  });

  return (
    <FormDialog
      title={`Print ${plural(labelCount, 'label')}`}
      form={form}
      submitTitle="Get PDF"
      onClose={onClose}
    >
      <Text>
        Use letter sheets of {LABELS_PER_SHEET} labels, 1 × 2⅝ in, such as Avery 5160. Print at
        actual size, not “fit to page”.
      </Text>
      <Field
        form={form}
        name="start"
        label="First label"
        hint="On a partly used sheet, count across each row to the first free label."
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormDialog>
  );
}
