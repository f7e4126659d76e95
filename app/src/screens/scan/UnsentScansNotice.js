import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useGo from '../../hooks/useGo';

/** Warns that `count` scanned items would be missing from an order placed now. */
export default function UnsentScansNotice({ count }) {
  const go = useGo();
  return (
    <Notice
      tone="warning"
      icon="barcode-outline"
      title={`${plural(count, 'scanned item is', 'scanned items are')} not in your cart yet`}
    >
      <Button
        title="Review scans"
        variant="outline"
        size="sm"
        onPress={() => go('Scan', { mode: 'bin' })}
      />
    </Notice>
  );
}
