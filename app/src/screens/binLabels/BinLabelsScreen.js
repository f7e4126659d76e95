import { useState } from 'react';
import { formatCount, plural } from '@keyway/rules/format';
import { MAX_SELECTED_LABELS } from '@keyway/rules/forms/bin-label';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FilterToolbar from '../../components/FilterToolbar';
import ImportDialog from '../../components/ImportDialog';
import ListScreen from '../../components/ListScreen';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useIsDesktop from '../../hooks/useIsDesktop';
import useRouteFilteredList from '../../hooks/useRouteFilteredList';
import { api } from '../../services/api';
import { confirm } from '../../stores/confirm';
import { showToast } from '../../stores/toast';
import BinLabelDialog from './BinLabelDialog';
import BinLabelRow from './BinLabelRow';
import { getLabelPath, reloadLabels } from './labelRequests';
import PrintLabelsDialog from './PrintLabelsDialog';

const IMPORT_FORMAT = {
  path: '/bin-labels/import',
  noun: 'bin label',
  instructions:
    'Choose a CSV or Excel file with these headings. Location and Code are optional. A code that you already have is updated.',
  example: { SKU: 'A100', Quantity: '6', Location: 'Aisle 3', Code: 'BIN-0412' },
};

function NoLabels({ q, onCreate }) {
  if (q !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title="No labels match"
        message="Try a code, a location, a SKU or part of a name."
      />
    );
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title="No bin labels yet"
      message="Put a label on each bin, and reorder what is in it with one scan."
    >
      <Button title="Make a label" onPress={onCreate} />
    </EmptyState>
  );
}

export default function BinLabelsScreen() {
  const isDesktop = useIsDesktop();
  const { query, q, fieldProps } = useRouteFilteredList('/bin-labels');
  const [selectedCodes, setSelectedCodes] = useState([]);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const openEditor = (label) => setDialog({ name: 'edit', label });

  function setSelected(code, isSelected) {
    if (isSelected && selectedCodes.length >= MAX_SELECTED_LABELS) {
      showToast(`Select up to ${MAX_SELECTED_LABELS} labels, or print all that match a search.`, {
        tone: 'error',
      });
      return;
    }
    setSelectedCodes((codes) =>
      isSelected ? [...codes, code] : codes.filter((other) => other !== code),
    );
  }

  const deletion = useAction((code) => api.delete(getLabelPath(code)), {
    done: 'Label deleted.',
    onSuccess: (data, code) => {
      setSelected(code, false);
      reloadLabels();
    },
  });

  async function confirmDeletion({ code, product }) {
    const isConfirmed = await confirm({
      title: `Delete label ${code}?`,
      message: `Scanning it will no longer reorder ${product.name}.`,
      confirmTitle: 'Delete label',
      danger: true,
    });
    if (isConfirmed) deletion.mutate(code);
  }

  const hasSelection = selectedCodes.length > 0;
  const printCount = hasSelection ? selectedCodes.length : (query.data?.total ?? 0);
  const printBar = (
    <Row wrap>
      <Button
        title={
          hasSelection
            ? `Print ${formatCount(printCount)} selected`
            : `Print ${plural(printCount, 'label')}`
        }
        icon="print-outline"
        size="lg"
        fill={!isDesktop}
        onPress={() => setDialog({ name: 'print' })}
      />
      {hasSelection && (
        <Button
          title="Clear"
          label="Clear selection"
          variant="plain"
          onPress={() => setSelectedCodes([])}
        />
      )}
    </Row>
  );

  return (
    <>
      <ListScreen
        title="Bin labels"
        actions={
          <Button
            title="New label"
            icon="add"
            variant="tinted"
            size="sm"
            onPress={() => openEditor()}
          />
        }
        top={
          <FilterToolbar
            label="Search labels"
            {...fieldProps}
            onImport={() => setDialog({ name: 'import' })}
          />
        }
        query={query}
        keyOf={(label) => label.code}
        renderItem={(label) => (
          <BinLabelRow
            label={label}
            isSelected={selectedCodes.includes(label.code)}
            onSelect={(isSelected) => setSelected(label.code, isSelected)}
            onEdit={() => openEditor(label)}
            onDelete={() => confirmDeletion(label)}
          />
        )}
        empty={<NoLabels q={q} onCreate={() => openEditor()} />}
        footer={printCount > 0 && printBar}
      />
      {dialog?.name === 'edit' && <BinLabelDialog label={dialog.label} onClose={closeDialog} />}
      {dialog?.name === 'import' && (
        <ImportDialog {...IMPORT_FORMAT} onImported={reloadLabels} onClose={closeDialog} />
      )}
      {dialog?.name === 'print' && (
        <PrintLabelsDialog
          selection={hasSelection ? { code: selectedCodes } : { q }}
          labelCount={printCount}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
