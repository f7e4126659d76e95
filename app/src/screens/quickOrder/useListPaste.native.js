/** React Native has no paste event; on phones a list is pasted into the "Paste a list" field. */
export default function useListPaste() {}
