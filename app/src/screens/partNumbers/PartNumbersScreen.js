import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EditableRow from '../../components/EditableRow';
import EmptyState from '../../components/EmptyState';
import FilterToolbar from '../../components/FilterToolbar';
import ImportDialog from '../../components/ImportDialog';
import ListScreen from '../../components/ListScreen';
import ProductSummary from '../../components/ProductSummary';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useIsDesktop from '../../hooks/useIsDesktop';
import useRouteFilteredList from '../../hooks/useRouteFilteredList';
import { api } from '../../services/api';
import { confirm } from '../../stores/confirm';
import PartNumberDialog from './PartNumberDialog';
import { getPartNumberPath, reloadProductRows } from './partNumberRequests';

const IMPORT_FORMAT = {
  path: '/part-numbers/import',
  noun: 'part number',
  instructions:
    'Choose a CSV or Excel file with these headings. A number or SKU that is already listed is replaced.',
  example: { 'Your part number': 'MRO-0412', SKU: 'A100' },
};

const EMPTY_LIST = {
  icon: 'bookmark-outline',
  title: 'Order by your own numbers',
  message:
    'Add the numbers from your stockroom or maintenance system. They work in search, quick order and the scanner, and show on orders and bin labels.',
};

const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No part numbers match',
  message: 'Try your number, a SKU or part of a name.',
};

function PartNumberRow({ item: { number, product }, onEdit, onDelete }) {
  const isDesktop = useIsDesktop();
  const numberText = (
    <Text strong color="brand" style={isDesktop && styles.numberColumn}>
      {number}
    </Text>
  );
  return (
    <EditableRow name={`part number ${number}`} onEdit={onEdit} onDelete={onDelete}>
      {isDesktop && numberText}
      <ProductSummary product={{ ...product, ownPartNo: null }}>
        {!isDesktop && numberText}
      </ProductSummary>
    </EditableRow>
  );
}

export default function PartNumbersScreen() {
  const { query, q, fieldProps } = useRouteFilteredList('/part-numbers');
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const deletion = useAction((number) => api.delete(getPartNumberPath(number)), {
    done: 'Part number deleted.',
    onSuccess: reloadProductRows,
  });

  async function confirmDeletion({ number, product }) {
    const isConfirmed = await confirm({
      title: `Delete ${number}?`,
      message: `Your team will no longer find ${product.name} by this number.`,
      confirmTitle: 'Delete number',
      danger: true,
    });
    if (isConfirmed) deletion.mutate(number);
  }

  return (
    <>
      <ListScreen
        title="Your part numbers"
        actions={
          <Button
            title="Add"
            label="Add a part number"
            icon="add"
            variant="tinted"
            size="sm"
            onPress={() => setDialog({ name: 'edit' })}
          />
        }
        top={
          <FilterToolbar
            label="Search numbers"
            {...fieldProps}
            onImport={() => setDialog({ name: 'import' })}
          />
        }
        query={query}
        keyOf={(item) => item.sku}
        renderItem={(item) => (
          <PartNumberRow
            item={item}
            onEdit={() => setDialog({ name: 'edit', product: item.product })}
            onDelete={() => confirmDeletion(item)}
          />
        )}
        empty={<EmptyState {...(q === '' ? EMPTY_LIST : NO_MATCHES)} />}
      />
      {dialog?.name === 'edit' && (
        <PartNumberDialog product={dialog.product} onClose={closeDialog} />
      )}
      {dialog?.name === 'import' && (
        <ImportDialog {...IMPORT_FORMAT} onImported={reloadProductRows} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ numberColumn: { width: 200 } });
