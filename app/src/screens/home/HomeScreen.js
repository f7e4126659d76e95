import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import createCachedQuery from '../../hooks/createCachedQuery';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import { useUser } from '../../stores/session';
import SearchBox from '../catalog/SearchBox';
import SearchOverlay from '../catalog/SearchOverlay';
import HomeSections from './HomeSections';
import Shortcuts from './Shortcuts';

const POLL_INTERVAL_MS = 60_000;
const SUBMITTED_QUOTE_POLL_INTERVAL_MS = 15_000;

const useHomeQuery = createCachedQuery('home', '/home');

function getPollInterval({ state }) {
  return state.data?.quoteCounts.submitted > 0
    ? SUBMITTED_QUOTE_POLL_INTERVAL_MS
    : POLL_INTERVAL_MS;
}

function Greeting() {
  const [firstName] = useUser().name.split(' ');
  return (
    <Text variant="display" level={1}>
      Welcome, {firstName}
    </Text>
  );
}

export default function HomeScreen() {
  const isDesktop = useIsDesktop();
  const isOnline = useOnline();
  const query = useHomeQuery({ refetchInterval: getPollInterval });
  return (
    <Screen
      title="Home"
      header={isDesktop ? <Greeting /> : <SearchBox />}
      overlay={<SearchOverlay />}
      onRefresh={query.refetch}
    >
      {!isDesktop && <Shortcuts />}
      <QueryState query={query}>
        {(home) => <HomeSections home={home} isStale={!isOnline || !query.isSuccess} />}
      </QueryState>
    </Screen>
  );
}
