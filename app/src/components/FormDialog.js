import { useState } from 'react';
import Button from './Button';
import Dialog from './Dialog';
import Notice from './Notice';

/** A dialog around a `useRuledForm`. It asks before it lets typed text go. */
export default function FormDialog({ title, form, submitTitle = 'Save', onClose, children }) {
  const [leaving, setLeaving] = useState(false);
  const close = () => (form.isDirty && !leaving ? setLeaving(true) : onClose());

  const footer = leaving ? (
    <>
      <Button title="Discard changes" variant="danger" fill onPress={onClose} />
      <Button title="Keep editing" fill onPress={() => setLeaving(false)} />
    </>
  ) : (
    <>
      <Button title="Cancel" variant="outline" fill onPress={close} />
      <Button title={submitTitle} fill loading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Dialog title={title} onClose={close} dirty={form.isDirty} footer={footer}>
      {children}
      {form.error && <Notice tone="error" message={form.error} />}
    </Dialog>
  );
}
