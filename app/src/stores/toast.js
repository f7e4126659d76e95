import { create } from 'zustand';

/** `clearance` is the height of the bars at the foot of the screen, which a toast stays above. */
export const useToast = create(() => ({ toast: null, clearance: 0 }));

/** One toast shows at a time. `action` is `{ title, onPress }`; `tone` is 'success' or 'error'. */
export const showToast = (message, { action, tone = 'success' } = {}) =>
  useToast.setState({ toast: { message, action, tone } });

export const showError = (error) => showToast(error.message, { tone: 'error' });

export const showRemovalToast = (product, onUndo) =>
  showToast(`Removed ${product.name}.`, { action: { title: 'Undo', onPress: onUndo } });

export const hideToast = () => useToast.setState({ toast: null });
