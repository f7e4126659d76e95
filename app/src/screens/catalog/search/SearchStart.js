import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import EmptyState from '../../../components/EmptyState';
import MenuRow from '../../../components/MenuRow';
import Section from '../../../components/Section';
import useAction from '../../../hooks/useAction';
import useApiQuery from '../../../hooks/useApiQuery';
import useGo from '../../../hooks/useGo';
import useOnline from '../../../hooks/useOnline';
import { api } from '../../../services/api';
import DepartmentList from '../categories/DepartmentList';
import useSubmitSearch from './useSubmitSearch';

const ONLINE_SHORTCUTS = [
  {
    icon: 'camera-outline',
    title: 'Search by photo',
    detail: 'For a part with no name or number on it',
    screen: 'PhotoSearch',
    params: { source: 'camera' },
  },
  {
    icon: 'construct-outline',
    title: 'Find a repair part',
    detail: 'By manufacturer and model',
    screen: 'RepairParts',
  },
  {
    icon: 'pricetag-outline',
    tone: 'deal',
    title: 'Featured deals',
    detail: 'Up to 25% off list price',
    screen: 'Search',
    params: { featured: 'true' },
  },
];

const OFFLINE_SHORTCUTS = [
  { icon: 'barcode-outline', title: 'Scan bin labels', screen: 'Scan' },
  { icon: 'repeat-outline', title: 'Frequently purchased', screen: 'Frequent' },
  { icon: 'list-outline', title: 'Lists', screen: 'Lists' },
];

function Shortcuts({ shortcuts }) {
  const go = useGo();
  return (
    <Card rows>
      {shortcuts.map(({ screen, params, ...row }) => (
        <MenuRow key={screen} {...row} onPress={() => go(screen, params)} />
      ))}
    </Card>
  );
}

function RecentSearches() {
  const submitSearch = useSubmitSearch();
  const recentQueries = useApiQuery('/suggestions', { q: '' }).data?.recent ?? [];
  const clearRecent = useAction(() => api.delete('/suggestions/recent'), {
    refreshes: ['/suggestions'],
  });
  if (recentQueries.length === 0) return null;

  return (
    <Section
      title="Recent searches"
      action={{
        title: 'Clear',
        label: 'Clear recent searches',
        onPress: () => clearRecent.mutate(),
      }}
    >
      <ChipBar>
        {recentQueries.map((query) => (
          <Chip key={query} icon="time-outline" title={query} onPress={() => submitSearch(query)} />
        ))}
      </ChipBar>
    </Section>
  );
}

/** The content of the Search screen when it has no query. */
export default function SearchStart() {
  if (!useOnline()) {
    return (
      <>
        <EmptyState
          icon="cloud-offline-outline"
          tone="quiet"
          title="Search needs a connection"
          message="You can still fill your cart in these ways. It syncs when you are back online."
        />
        <Shortcuts shortcuts={OFFLINE_SHORTCUTS} />
      </>
    );
  }
  return (
    <>
      <Shortcuts shortcuts={ONLINE_SHORTCUTS} />
      <RecentSearches />
      <Section title="Browse by category">
        <DepartmentList />
      </Section>
    </>
  );
}
