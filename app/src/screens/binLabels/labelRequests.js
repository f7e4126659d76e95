import { invalidate } from '../../hooks/useApiQuery';
import { refreshLabelCache } from '../../stores/labelCache';

export const getLabelPath = (code) => `/bin-labels/${encodeURIComponent(code)}`;

/** Reloads the label lists and the scanner's cache in the background, after a change. */
export function reloadLabels() {
  invalidate('/bin-labels');
  refreshLabelCache();
}
