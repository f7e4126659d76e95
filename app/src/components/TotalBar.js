import { formatMoney } from '@keyway/rules/format';
import { StyleSheet } from 'react-native';
import { Space } from '../constants/theme';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** For a screen's footer: a sum beside the main action, which is the child. */
export default function TotalBar({ label = 'Total', cents, children }) {
  return (
    <Row spread wrap gap="md" style={styles.bar}>
      <Column gap="none">
        <Text variant="small" color="quiet">
          {label}
        </Text>
        <Text variant="title">{formatMoney(cents)}</Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { rowGap: Space.xs } });
