import { MAX_NOTE_CHARS } from '@keyway/rules/forms/approval';
import { describeExceededLimit } from '@keyway/rules/spending-limits';
import Card from '../../components/Card';
import Input from '../../components/Input';
import Notice from '../../components/Notice';

export default function ApprovalNeededCard({ limit, note, onChangeNote }) {
  return (
    <Card title="This order needs approval">
      <Notice
        icon="shield-checkmark"
        message={`${describeExceededLimit(limit)} Nothing is ordered or charged until an admin approves it.`}
      />
      <Input
        label="Note to the approver (optional)"
        value={note}
        onChangeText={onChangeNote}
        maxLength={MAX_NOTE_CHARS}
        enterKeyHint="done"
      />
    </Card>
  );
}
