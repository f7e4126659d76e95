import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { Colors } from '../constants/theme';
import useOnline from './useOnline';

/** The `refreshControl` of a list, on phones and while there is a connection. */
export default function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  const online = useOnline();
  if (!refresh || Platform.OS === 'web') return undefined;

  async function onRefresh() {
    setRefreshing(true);
    await Promise.allSettled([online && refresh()]);
    setRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={Colors.brand}
      colors={[Colors.brand]}
    />
  );
}
