import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';

/** Explains `mode`, one of SCAN_MODES, until something has been scanned. */
export default function ScanInstructions({ mode }) {
  const go = useGo();
  const isDesktop = useIsDesktop();
  const content = { icon: 'barcode-outline', title: 'Ready to scan', message: mode.emptyMessage };
  const action = mode.value === 'bin' && (
    <Button
      title="Make and print labels"
      variant="outline"
      size="sm"
      onPress={() => go('BinLabels')}
    />
  );
  if (!isDesktop) return <Notice {...content}>{action}</Notice>;
  return (
    <Card>
      <EmptyState {...content}>{action}</EmptyState>
    </Card>
  );
}
