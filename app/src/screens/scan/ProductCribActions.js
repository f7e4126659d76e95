import { useState } from 'react';
import { plural } from '@keyway/rules/format';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import useApiQuery from '../../hooks/useApiQuery';
import useGo from '../../hooks/useGo';
import BinLabelDialog from '../binLabels/BinLabelDialog';
import PartNumberDialog from '../partNumbers/PartNumberDialog';

/** The product page's card for the account's own part number and bin labels of `product`. */
export default function ProductCribActions({ product }) {
  const go = useGo();
  const [openDialog, setOpenDialog] = useState(null);
  const labels = useApiQuery('/bin-labels', { sku: product.sku }).data;
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <Card title="In your shop" rows>
        <MenuRow
          icon="bookmark-outline"
          title="Your part number"
          detail={product.ownPartNo ?? 'Add the number that your team uses'}
          onPress={() => setOpenDialog('partNumber')}
        />
        {labels?.total > 0 && (
          <MenuRow
            icon="print-outline"
            title={`Print or edit ${plural(labels.total, 'bin label')}`}
            detail={labels.items
              .slice(0, 3)
              .map(({ code, location }) => location || code)
              .join(' · ')}
            onPress={() => go('BinLabels', { q: product.sku })}
          />
        )}
        {!product.discontinued && (
          <MenuRow
            icon="barcode-outline"
            title="Make a bin label"
            detail="Reorder this part with one scan"
            onPress={() => setOpenDialog('binLabel')}
          />
        )}
      </Card>
      {openDialog === 'partNumber' && <PartNumberDialog product={product} onClose={closeDialog} />}
      {openDialog === 'binLabel' && <BinLabelDialog product={product} onClose={closeDialog} />}
    </>
  );
}
