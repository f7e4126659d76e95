import { useForm } from 'react-hook-form';

const resolverFor = (rules) => (values) => {
  const problems = Object.entries(rules).flatMap(([name, problemWith]) => {
    const message = problemWith(values[name]);
    return message ? [[name, { type: 'rule', message }]] : [];
  });
  return { values: problems.length > 0 ? {} : values, errors: Object.fromEntries(problems) };
};

/**
 * A react-hook-form checked by a form of rules/forms, the one that the server checks too.
 * `submit` calls `save(values)`. The server's errors go beside their fields, or else into `error`.
 */
export default function useRuledForm(rules, defaultValues, save) {
  const form = useForm({ defaultValues, resolver: resolverFor(rules) });
  const { errors, isDirty, isSubmitting } = form.formState;

  const checkAndSave = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const known = error.body?.errors?.filter(({ field }) => field in defaultValues) ?? [];
      for (const { field, message } of known) form.setError(field, { message });
      if (known.length === 0) form.setError('root.save', { message: error.message });
    }
  });

  return {
    ...form,
    submit: () => !isSubmitting && checkAndSave(),
    isDirty,
    isSubmitting,
    error: errors.root?.save?.message,
  };
}
