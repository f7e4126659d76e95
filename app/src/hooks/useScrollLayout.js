import { useWindowDimensions } from 'react-native';
import { Size, Space } from '../constants/theme';
import { KEYBOARD_SCROLL_PROPS } from '../services/keyboard';
import useIsDesktop from './useIsDesktop';
import usePageStyle from './usePageStyle';
import usePullToRefresh from './usePullToRefresh';

const MAX_PANEL_FRACTION = 0.4;

/** Divides `pageWidth` between the main column and whichever of `sidebar` and `aside` are given. */
function calculateColumnWidths(pageWidth, { sidebar, aside }) {
  const sidebarWidth = Math.min(Size.sidebar, pageWidth * MAX_PANEL_FRACTION);
  const asideWidth = Math.min(Size.aside, pageWidth * MAX_PANEL_FRACTION);
  let contentWidth = pageWidth;
  if (sidebar) contentWidth -= sidebarWidth + Space.lg;
  if (aside) contentWidth -= asideWidth + Space.lg;
  return { sidebarWidth, asideWidth, contentWidth };
}

/** Returns the props of a screen's SidePanels and scroller, and `below`, the aside on a phone. */
export default function useScrollLayout({ narrow, sidebar, aside, onRefresh }) {
  const isDesktop = useIsDesktop();
  const page = usePageStyle(narrow);
  const inColumns = isDesktop && Boolean(sidebar || aside);
  const panels = inColumns ? { sidebar, aside, style: page } : {};
  const availableWidth = useWindowDimensions().width - (isDesktop ? Size.rail : 0);
  const pageWidth = Math.min(availableWidth, page.maxWidth) - 2 * page.paddingHorizontal;
  return {
    panels: { ...panels, ...calculateColumnWidths(pageWidth, panels) },
    below: isDesktop ? null : aside,
    scroller: {
      ...KEYBOARD_SCROLL_PROPS,
      refreshControl: usePullToRefresh(onRefresh),
      contentContainerStyle: [
        !inColumns && page,
        { paddingTop: Space.md, paddingBottom: Space.xl },
      ],
    },
  };
}
