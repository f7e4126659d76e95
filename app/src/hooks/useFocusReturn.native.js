/** iOS and Android restore the screen reader's focus when a modal closes. */
export default function useFocusReturn() {}
