import { StyleSheet } from 'react-native';
import { Colors } from '../constants/theme';
import useIsDesktop from '../hooks/useIsDesktop';
import { PRICE_COLUMN, TABLE_FROM } from './ProductRow';
import Row from './Row';
import Text from './Text';

const heading = (title, style) => (
  <Text key={title} variant="tiny" color="quiet" style={style}>
    {title}
  </Text>
);

/** Column headings over ProductRows, where those are a table. `columns` are `{ title, width, right? }`, one a control. */
export default function LinesHeading({ columns }) {
  if (!useIsDesktop(TABLE_FROM)) return null;
  return (
    <Row gap="md" style={styles.heading} aria-hidden>
      {heading('Item', styles.item)}
      {heading('Price', { width: PRICE_COLUMN })}
      <Row>
        {columns.map(({ title, width, right }) =>
          heading(title, { width, textAlign: right ? 'right' : 'left' }),
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { padding: 12, borderBottomWidth: 1, borderColor: Colors.border },
  item: { flex: 1 },
});
