import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Input from '../../components/Input';
import Row from '../../components/Row';
import { PART_NUMBER_INPUT_PROPS } from '../../constants/inputs';
import { CSV_MIME_TYPES } from '../../constants/mimeTypes';
import { pickFile } from '../../services/pickFile';
import { appendPartList, setPastedText, useQuickOrder } from '../../stores/quickOrder';

const MAX_FILE_BYTES = 1024 * 1024;

/** Turns pasted text or a CSV file into rows, then calls `onAppended`. */
export default function PasteListCard({ onAppended }) {
  const pastedText = useQuickOrder((state) => state.pastedText);
  const [errorMessage, setErrorMessage] = useState(null);

  function handleChangeText(text) {
    setErrorMessage(null);
    setPastedText(text);
  }

  function appendPastedText() {
    try {
      appendPartList(pastedText);
      handleChangeText('');
      onAppended();
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  async function appendFile() {
    try {
      const file = await pickFile(CSV_MIME_TYPES);
      if (!file) return;
      if (file.size > MAX_FILE_BYTES) throw new Error('A file can be up to 1 MB.');
      // On iOS, `file.text()` throws for Excel's default CSV encoding, which is not UTF-8.
      appendPartList(new TextDecoder().decode(await file.arrayBuffer()));
      setErrorMessage(null);
      onAppended();
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <Card>
      <Input
        {...PART_NUMBER_INPUT_PROPS}
        label="Paste part numbers and quantities"
        hint="One part a line, or columns copied from a spreadsheet."
        placeholder={'Part number, quantity\nPart number, quantity'}
        multiline
        value={pastedText}
        onChangeText={handleChangeText}
        error={errorMessage}
        inputStyle={styles.input}
      />
      <Row wrap>
        <Button
          title="Validate"
          variant={pastedText === '' ? 'tinted' : 'primary'}
          fill
          onPress={appendPastedText}
        />
        <Button
          title="Choose CSV file"
          icon="document-outline"
          variant="outline"
          fill
          onPress={appendFile}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ input: { height: 150 } });
