// On iOS and Android, pressing a button does not blur the focused TextInput. An input that commits
// its text on blur registers here, so that the press commits the text first.
let commitEdit = null;

/** `commit` resolves to true if the text was valid and is now applied. Pass null to unregister. */
export function setPendingEdit(commit) {
  commitEdit = commit;
}

/** Returns the promise of the registered `commit`, or null if no edit is pending. */
export function commitPendingEdit() {
  const commit = commitEdit;
  commitEdit = null;
  return commit ? commit() : null;
}
