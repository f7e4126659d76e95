import { useConfirm } from '../stores/confirm';
import Button from './Button';
import Dialog from './Dialog';
import Text from './Text';

/** Shows the question that `confirm()` asked. iOS cannot show it over another dialog. */
export default function ConfirmDialog() {
  const question = useConfirm((state) => state.question);
  if (!question) return null;

  const { title, message, confirmTitle, cancelTitle = 'Cancel', danger, answer } = question;
  const footer = (
    <>
      <Button title={cancelTitle} variant="outline" fill onPress={() => answer(false)} />
      <Button
        title={confirmTitle}
        variant={danger ? 'danger' : 'primary'}
        fill
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={() => answer(false)} footer={footer}>
      <Text>{message}</Text>
    </Dialog>
  );
}
