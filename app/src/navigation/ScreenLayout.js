import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import CrashBoundary from '../components/CrashBoundary';

// A day at the desktop stacks up hundreds of pages. Those far back are built again on return.
const KEPT_SCREENS = 6;

function ScreenLayout({ navigation, route, children }) {
  const isTopOfStack = navigation.getState().routes.at(-1).key === route.key;
  const isFarBack = useNavigationState(({ routes }) =>
    routes.slice(0, -KEPT_SCREENS).some(({ key }) => key === route.key),
  );
  // A deep link also stacks the screens that Back leads to. They render after the visible one.
  const isDeferred = useDeferredValue(false, !isTopOfStack);
  if (isFarBack || isDeferred) return null;
  return (
    <CrashBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashBoundary>
  );
}

/** What a stack wraps each of its screens in. */
export const screenLayout = (props) => <ScreenLayout {...props} />;
