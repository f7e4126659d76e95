import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import useFilteredList from './useFilteredList';

/** Like `useFilteredList`, but keeps the text in the route's `q` param, so it survives a reload. */
export default function useRouteFilteredList(path) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const list = useFilteredList(path, params?.q);
  useEffect(() => {
    navigation.setParams({ q: list.q || undefined });
  }, [navigation, list.q]);
  return list;
}
