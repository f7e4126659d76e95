import { api } from '../services/api';
import { saveFile } from '../services/saveFile';
import useAction from './useAction';

const TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

/** An action whose `mutate({ path, query?, name })` fetches a PDF or CSV file for the user. */
export default function useDownload() {
  return useAction(async ({ path, query, name }) => {
    const bytes = await api.get(path, query, { read: 'bytes', timeoutMs: 60_000 });
    await saveFile(bytes, name, TYPES[name.split('.').pop()]);
  });
}
