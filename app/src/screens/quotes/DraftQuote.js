import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_QUOTE_NOTE_CHARS } from '@keyway/rules/forms/quote';
import AddPartsDialog from '../../components/AddPartsDialog';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import Notice from '../../components/Notice';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import { api } from '../../services/api';
import { confirm } from '../../stores/confirm';
import QuoteLayout from './QuoteLayout';
import { QUOTE_DEPENDENT_PATHS, getQuotePath } from './quoteRequests';
import useDraftEditor from './useDraftEditor';

function DeleteDraftButton({ quoteId, disabled }) {
  const navigation = useNavigation();
  const deleteAction = useAction(() => api.delete(getQuotePath(quoteId)), {
    refreshes: QUOTE_DEPENDENT_PATHS,
    done: 'Draft deleted.',
    onSuccess: () => navigation.goBack(),
  });

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'It will be deleted for everyone in your company.',
      confirmTitle: 'Delete draft',
      danger: true,
    });
    if (isConfirmed) deleteAction.mutate();
  }

  return (
    <IconButton
      icon="trash-outline"
      color="quiet"
      label="Delete draft"
      disabled={disabled || deleteAction.isPending}
      onPress={confirmAndDelete}
    />
  );
}

export default function DraftQuote({ quote, onRefresh }) {
  const isOnline = useOnline();
  const editor = useDraftEditor(quote);
  const [isAddingParts, setIsAddingParts] = useState(false);
  const addPartsProps = {
    title: 'Add parts',
    icon: 'add',
    disabled: !isOnline,
    onPress: () => setIsAddingParts(true),
  };
  const guidance = isOnline
    ? 'Set the quantities you need, then submit. A submitted quote cannot be changed.'
    : 'You can edit and submit this draft once you are back online.';

  return (
    <>
      <QuoteLayout
        quote={quote}
        editor={isOnline ? editor : null}
        actions={<DeleteDraftButton quoteId={quote.id} disabled={!isOnline} />}
        top={quote.lines.length > 0 && <Notice message={guidance} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No parts on this quote yet"
            message="Add the parts that you want the sales desk to price."
          >
            <Button {...addPartsProps} />
          </EmptyState>
        }
        bottom={
          quote.lines.length > 0 && (
            <>
              <Button variant="outline" {...addPartsProps} />
              <Input
                label="Note to the sales desk"
                hint="Optional: a target price, the date you need it, or the job it is for."
                value={editor.note}
                onChangeText={editor.changeNote}
                maxLength={MAX_QUOTE_NOTE_CHARS}
                readOnly={!isOnline}
                multiline
              />
            </>
          )
        }
        mainAction={
          <Button
            title="Submit quote"
            size="lg"
            fill
            disabled={!isOnline}
            loading={editor.submitAction.isPending}
            onPress={() => editor.submitAction.mutate()}
          />
        }
        onRefresh={onRefresh}
      />
      {isAddingParts && (
        <AddPartsDialog
          lines={quote.lines}
          onAdd={(product) => editor.addLine({ product, qty: product.packQty })}
          onClose={() => setIsAddingParts(false)}
        />
      )}
    </>
  );
}
