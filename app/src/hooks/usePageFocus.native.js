/** A phone's own navigation moves the screen reader to a new screen. */
export default function usePageFocus() {}
