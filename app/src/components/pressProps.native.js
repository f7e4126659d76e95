/** iOS and Android handle hardware keyboards themselves, and a link there has no `href`. */
export function getPlatformPressProps() {
  return {};
}
