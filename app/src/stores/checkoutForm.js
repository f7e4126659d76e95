// The form on screen is the server's copy, which all of the user's devices share, overlaid with the
// edits that this device has not saved yet.
import { saveCheckoutForm, useCart } from './cart';
import { registerSyncTask } from './syncTasks';
import { createUserStore } from './userStore';

const SAVE_DELAY_MS = 400;

const useUnsavedEdits = createUserStore('checkout-form', { fields: {} });

let saveTimer;
let lastSave = Promise.resolve();

export const discardCheckoutEdits = () => useUnsavedEdits.setState({ fields: {} });

async function sendUnsavedEdits() {
  const { fields } = useUnsavedEdits.getState();
  if (Object.keys(fields).length === 0) return;
  await saveCheckoutForm(fields);
  const hasNewerEdits = useUnsavedEdits.getState().fields !== fields;
  if (!hasNewerEdits) await discardCheckoutEdits();
}

/** Saves the edits, after any save in progress. Never rejects: failed edits stay for the next sync. */
export function flushCheckoutEdits() {
  clearTimeout(saveTimer);
  lastSave = lastSave.then(sendUnsavedEdits).catch(() => {});
  return lastSave;
}

export function editCheckoutForm(changedFields) {
  useUnsavedEdits.setState(({ fields }) => ({ fields: { ...fields, ...changedFields } }));
  clearTimeout(saveTimer);
  saveTimer = setTimeout(flushCheckoutEdits, SAVE_DELAY_MS);
}

export function useCheckoutFormValues() {
  const savedFields = useCart((cart) => cart.checkout);
  const unsavedFields = useUnsavedEdits((edits) => edits.fields);
  return { ...savedFields, ...unsavedFields };
}

registerSyncTask(flushCheckoutEdits);
