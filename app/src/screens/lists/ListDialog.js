import { listForm } from '@keyway/rules/forms/list';
import FormDialog from '../../components/FormDialog';
import useRuledForm from '../../hooks/useRuledForm';
import ListFields from './ListFields';

/** Edits `initialValues`, `{ name, shared }`, and closes once `onSave(values)` has resolved. */
export default function ListDialog({ initialValues, onSave, onClose, ...dialogProps }) {
  const form = useRuledForm(listForm, initialValues, async (values) => {
    await onSave(values);
    onClose();
  });
  return (
    <FormDialog form={form} onClose={onClose} {...dialogProps}>
      <ListFields form={form} autoFocus={initialValues.name === ''} />
    </FormDialog>
  );
}
