import Screen from '../../components/Screen';

export default function SearchScreen() {
  return <Screen title="Search" />;
}
