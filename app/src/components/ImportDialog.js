import { plural } from '@keyway/rules/format';
import { CSV_MIME_TYPES, XLSX_MIME_TYPE } from '../constants/mimeTypes';
import useAction from '../hooks/useAction';
import { api } from '../services/api';
import { pickFile } from '../services/pickFile';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Dialog from './Dialog';
import Notice from './Notice';
import Row from './Row';
import Text from './Text';

const MAX_LISTED_ROWS = 200;

async function pickAndUploadFile(path) {
  const file = await pickFile([...CSV_MIME_TYPES, XLSX_MIME_TYPE]);
  if (!file) return null;
  const body = new FormData();
  body.append('file', file);
  return api.post(path, body, { timeoutMs: 120_000 });
}

function ExampleTable({ example }) {
  return (
    <Card>
      <Row top wrap gap="lg">
        {Object.entries(example).map(([heading, value]) => (
          <Column key={heading} gap="xs">
            <Text variant="small" strong>
              {heading}
            </Text>
            <Text variant="small" color="quiet">
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function ImportReport({ report: { importedCount, rejectedRows }, noun }) {
  const title = `Imported ${plural(importedCount, noun)}`;
  if (rejectedRows.length === 0) return <Notice tone="success" title={title} />;

  const unlistedCount = rejectedRows.length - MAX_LISTED_ROWS;
  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        title={title}
        message={`${plural(rejectedRows.length, 'row was', 'rows were')} left out. Correct the file and import it again; nothing will be doubled.`}
      />
      {rejectedRows.slice(0, MAX_LISTED_ROWS).map(({ line, message }) => (
        <Text key={line} selectable>
          <Text strong>Line {line}:</Text> {message}
        </Text>
      ))}
      {unlistedCount > 0 && <Text color="quiet">And {plural(unlistedCount, 'more row')}.</Text>}
    </Column>
  );
}

/**
 * Uploads a CSV or XLSX file to `path` and shows the import report. `noun` names one imported record,
 * and `example` maps each column heading to a sample value.
 */
export default function ImportDialog({ path, noun, instructions, example, onImported, onClose }) {
  const upload = useAction(() => pickAndUploadFile(path), {
    onSuccess: onImported,
    // The dialog covers toasts, so it shows the error itself.
    onError: null,
  });
  const footer = (
    <>
      <Button title={upload.data ? 'Done' : 'Cancel'} variant="outline" fill onPress={onClose} />
      <Button
        title="Choose file"
        icon="document-outline"
        fill
        loading={upload.isPending}
        onPress={() => upload.mutate()}
      />
    </>
  );
  return (
    <Dialog title={`Import ${noun}s`} onClose={onClose} footer={footer}>
      <Text>{instructions}</Text>
      <ExampleTable example={example} />
      {upload.error && <Notice tone="error" message={upload.error.message} />}
      {upload.data && <ImportReport report={upload.data} noun={noun} />}
    </Dialog>
  );
}
