import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import LinesHeading from '../../components/LinesHeading';
import ListScreen from '../../components/ListScreen';
import Segments from '../../components/Segments';
import { LINE_COLUMNS } from '../../constants/columns';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useSendToCart from '../../hooks/useSendToCart';
import { confirm, useConfirm } from '../../stores/confirm';
import { refreshLabelCache } from '../../stores/labelCache';
import { refreshPartsOnOrder } from '../../stores/partsOnOrder';
import { assignScans, recordScan } from '../../stores/scans';
import { clearTally, sendTallyToCart, useScanTally } from '../../stores/scanTally';
import { useUser } from '../../stores/session';
import BinLabelDialog from '../binLabels/BinLabelDialog';
import CartLine from '../cart/CartLine';
import CameraPanel from './CameraPanel';
import CodeInput from './CodeInput';
import HandheldScannerListener from './HandheldScannerListener';
import { SCAN_MODES, findScanMode } from './modes';
import ScanInstructions from './ScanInstructions';
import TallyBar from './TallyBar';
import TallyLine from './TallyLine';
import UnresolvedScans from './UnresolvedScans';
import useScanEntries from './useScanEntries';
import useScanFeedback, { confirmCodeRead } from './useScanFeedback';

const cacheRefreshQuery = {
  queryKey: ['scan-caches'],
  queryFn: () => Promise.allSettled([refreshLabelCache(), refreshPartsOnOrder()]),
  refetchInterval: 60_000,
  // Offline, the refresh still loads the stored labels ahead of the first scan.
  networkMode: 'always',
  notifyOnChangeProps: [],
};

async function confirmClearTally(lineCount) {
  const isConfirmed = await confirm({
    title: 'Clear the tally?',
    message: `This discards ${plural(lineCount, 'scanned item')}. Your cart is not changed.`,
    confirmTitle: 'Clear tally',
    danger: true,
  });
  if (isConfirmed) await clearTally();
}

export default function ScanScreen({ navigation, route }) {
  const go = useGo();
  const isDesktop = useIsDesktop();
  const isFocused = useIsFocused();
  const preferredMode = useUser()?.prefs.defaultScanMode ?? 'bin';
  const mode = findScanMode(route.params?.mode) ?? findScanMode(preferredMode);
  const entries = useScanEntries(mode.value);
  const lines = useScanTally((state) => state.lines);
  const isConfirming = useConfirm((state) => state.question !== null);
  const [scansToLink, setScansToLink] = useState(null);
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const sendToCart = useSendToCart(useScanTally, sendTallyToCart);
  useScanFeedback();
  useQuery({ ...cacheRefreshQuery, subscribed: isFocused });

  function handleCode(text) {
    confirmCodeRead();
    recordScan(text, mode.destination);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEntry({ tallyLine, cartLine, scans }) {
    if (tallyLine) return <TallyLine line={tallyLine} />;
    if (cartLine) return <CartLine line={cartLine} />;
    return (
      <UnresolvedScans
        scans={scans}
        onTypeCode={() => inputRef.current.focus()}
        onCreateLabel={() => setScansToLink(scans)}
      />
    );
  }

  const isListening = isFocused && !isConfirming && !scansToLink;
  const tallyBar = lines.length > 0 && <TallyBar lines={lines} onSend={sendToCart} />;
  const modeTabs = (
    <Segments
      label="Scan mode"
      options={SCAN_MODES}
      value={mode.value}
      onChange={(value) => navigation.setParams({ mode: value })}
    />
  );
  const controls = (
    <Column gap="sm">
      {isDesktop && modeTabs}
      <CameraPanel hint={mode.hint} onCode={isListening ? handleCode : null} />
      <CodeInput inputRef={inputRef} onCode={handleCode} />
      {isDesktop && tallyBar && <Card>{tallyBar}</Card>}
    </Column>
  );

  return (
    <>
      <ListScreen
        title="Scan"
        header={isDesktop ? undefined : modeTabs}
        actions={
          !isDesktop && (
            <IconButton
              icon="pricetags-outline"
              label="Manage bin labels"
              onPress={() => go('BinLabels')}
            />
          )
        }
        listRef={listRef}
        top={!isDesktop && controls}
        aside={isDesktop && controls}
        items={entries}
        keyOf={(entry) => entry.key}
        heading={<LinesHeading columns={LINE_COLUMNS} />}
        renderItem={renderEntry}
        empty={<ScanInstructions mode={mode} />}
        bottom={
          mode.value === 'bin' &&
          lines.length > 0 && (
            <Button
              title="Clear tally"
              variant="plain"
              onPress={() => confirmClearTally(lines.length)}
            />
          )
        }
        footer={!isDesktop && tallyBar}
      />
      {isListening && <HandheldScannerListener onCode={handleCode} />}
      {scansToLink && (
        <BinLabelDialog
          initialCode={scansToLink[0].code}
          onSaved={(label) => assignScans(scansToLink, { product: label.product, label })}
          onClose={() => setScansToLink(null)}
        />
      )}
    </>
  );
}
