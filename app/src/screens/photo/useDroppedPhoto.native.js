/** Dropping and pasting files is specific to the browser. */
export default function useDroppedPhoto() {
  return false;
}
