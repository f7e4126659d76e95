import { useMutation } from '@tanstack/react-query';
import { requestCode } from '../../services/signInCodes';

/**
 * `sendCode()` validates the `email` field of `form` and requests a code from the route at `path`.
 * A failure is reported in `form.error`.
 */
export default function useCodeRequest(form, path, onSent) {
  const { mutate, isPending } = useMutation({
    mutationFn: (email) => requestCode(path, email),
    onSuccess: onSent,
    onError: (error) => form.setError('root.save', { message: error.message }),
  });

  async function sendCode() {
    form.clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) mutate(form.getValues('email'));
  }

  return { sendCode, isPending };
}
