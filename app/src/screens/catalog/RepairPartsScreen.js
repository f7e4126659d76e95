import ManufacturerList from './repair/ManufacturerList';
import RepairPartList from './repair/RepairPartList';

export default function RepairPartsScreen({ route }) {
  const { manufacturer, q } = route.params ?? {};
  if (!manufacturer && q === undefined) return <ManufacturerList />;
  return (
    <RepairPartList key={manufacturer} manufacturer={manufacturer} initialText={String(q ?? '')} />
  );
}
