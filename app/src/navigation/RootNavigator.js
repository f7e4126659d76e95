import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import CrashBoundary from '../components/CrashBoundary';
import Loading from '../components/Loading';
import { watchConnection } from '../services/connection';
import { useFontStatus } from '../stores/fonts';
import { resumeSession, useSession } from '../stores/session';
import SignedOutNavigator from './SignedOutNavigator';

SplashScreen.preventAutoHideAsync();

/** The signed-in app is a bundle of its own, which a browser fetches behind the sign-in screen. */
function useSignedInBundle(wanted) {
  const [bundle, setBundle] = useState({});
  useEffect(() => {
    if (wanted) import('./SignedInNavigator').then(setBundle, (error) => setBundle({ error }));
  }, [wanted]);
  if (bundle.error) throw bundle.error;
  return bundle;
}

function Navigators() {
  const areFontsSettled = useFontStatus((state) => state.isSettled);
  const ready = useSession((state) => state.ready) && areFontsSettled;
  const userId = useSession((state) => state.user?.id);
  const { default: SignedInNavigator } = useSignedInBundle(ready || userId !== undefined);
  const [hasHadSession, setHasHadSession] = useState(false);
  if (userId && !hasHadSession) setHasHadSession(true);

  useEffect(() => {
    resumeSession();
    return watchConnection();
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (!userId) return <SignedOutNavigator isAfterSession={hasHadSession} />;
  return SignedInNavigator ? <SignedInNavigator key={userId} userId={userId} /> : <Loading />;
}

export default function RootNavigator() {
  return (
    <CrashBoundary onRetry={() => reloadAppAsync()}>
      <Navigators />
    </CrashBoundary>
  );
}
