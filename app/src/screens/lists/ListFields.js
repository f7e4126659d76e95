import { useController } from 'react-hook-form';
import { MAX_LIST_NAME_CHARS } from '@keyway/rules/forms/list';
import Card from '../../components/Card';
import Field from '../../components/Field';
import SwitchRow from '../../components/SwitchRow';

/** The name and sharing fields of a `useRuledForm(listForm)`. */
export default function ListFields({ form, autoFocus }) {
  const { field: sharedField } = useController({ control: form.control, name: 'shared' });
  return (
    <>
      <Field
        form={form}
        name="name"
        label="List name"
        maxLength={MAX_LIST_NAME_CHARS}
        autoCapitalize="sentences"
        enterKeyHint="done"
        autoFocus={autoFocus}
      />
      <Card rows>
        <SwitchRow
          icon="people-outline"
          title="Share with my company"
          detail="Everyone can buy from it. The owner and admins can edit it."
          value={sharedField.value}
          onChange={sharedField.onChange}
        />
      </Card>
    </>
  );
}
