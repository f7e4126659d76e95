import { useNavigationState } from '@react-navigation/native';
import CrashBoundary from '../components/CrashBoundary';

// A day at the desktop stacks up hundreds of pages. Those far back are built again on return.
const KEPT_SCREENS = 6;

function ScreenLayout({ navigation, route, children }) {
  const isFarBack = useNavigationState(({ routes }) =>
    routes.slice(0, -KEPT_SCREENS).some(({ key }) => key === route.key),
  );
  if (isFarBack) return null;
  return (
    <CrashBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashBoundary>
  );
}

/** What a stack wraps each of its screens in. */
export const screenLayout = (props) => <ScreenLayout {...props} />;
