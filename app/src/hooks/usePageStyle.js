import { Size, Space } from '../constants/theme';
import useIsDesktop from './useIsDesktop';

/** The width and margins that a screen's header and content share. */
export default function usePageStyle(narrow) {
  const isDesktop = useIsDesktop();
  return {
    width: '100%',
    alignSelf: 'center',
    maxWidth: narrow ? Size.narrowPage : Size.page,
    paddingHorizontal: isDesktop ? Space.lg : Space.md,
  };
}
