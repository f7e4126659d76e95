import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_JOB_NAME_CHARS, MAX_PO_NUMBER_CHARS } from '@keyway/rules/forms/checkout';
import Card from '../../components/Card';
import Input from '../../components/Input';
import Row from '../../components/Row';

/** The server trims the saved `value`. This input keeps the whitespace that the user just typed. */
function SyncedInput({ value, onChangeText, ...inputProps }) {
  const [typedText, setTypedText] = useState(value);

  function handleChangeText(text) {
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <Input
      value={typedText.trim() === value ? typedText : value}
      onChangeText={handleChangeText}
      style={styles.field}
      {...inputProps}
    />
  );
}

export default function ReferenceCard({ options, form, onChange, poInputRef, poError }) {
  const jobInputRef = useRef(null);
  return (
    <Card title="Your reference">
      <Row top wrap gap="md">
        <SyncedInput
          ref={poInputRef}
          label={options.poRequired ? 'PO number (required)' : 'PO number (optional)'}
          value={form.poNumber}
          onChangeText={(poNumber) => onChange({ poNumber })}
          error={poError}
          maxLength={MAX_PO_NUMBER_CHARS}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => jobInputRef.current.focus()}
        />
        <SyncedInput
          ref={jobInputRef}
          label="Job name (optional)"
          value={form.jobName}
          onChangeText={(jobName) => onChange({ jobName })}
          maxLength={MAX_JOB_NAME_CHARS}
          enterKeyHint="done"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: 220 } });
