import Screen from '../../components/Screen';

export default function ScanScreen() {
  return <Screen title="Scan" />;
}
