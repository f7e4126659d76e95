import useIsDesktop from './useIsDesktop';
import usePageStyle from './usePageStyle';
import usePullToRefresh from './usePullToRefresh';
import { Space } from '../constants/theme';

/** What Screen and ListScreen share: props for their SidePanels and scroller, and what goes at its end. */
export default function useScrollLayout({ narrow, sidebar, aside, onRefresh }) {
  const isDesktop = useIsDesktop();
  const page = usePageStyle(narrow);
  const inColumns = isDesktop && Boolean(sidebar || aside);
  return {
    panels: inColumns ? { sidebar, aside, style: page } : {},
    below: isDesktop ? null : aside,
    scroller: {
      keyboardShouldPersistTaps: 'handled',
      refreshControl: usePullToRefresh(onRefresh),
      contentContainerStyle: [
        !inColumns && page,
        { paddingTop: Space.md, paddingBottom: Space.xl },
      ],
    },
  };
}
