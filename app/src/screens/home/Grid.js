import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../../components/Column';
import Row from '../../components/Row';

/** Lays `children` out in `columnCount` equal columns. A child with `flexGrow` fills its row's height. */
export default function Grid({ columnCount, gap = 'sm', children }) {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <Column gap={gap}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap={gap} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, cell: { flex: 1 } });
