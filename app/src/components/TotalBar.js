import { formatMoney } from '@keyway/rules/format';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** For a screen's footer: a sum beside the main action, which is the child. */
export default function TotalBar({ label = 'Total', cents, children }) {
  return (
    <Row spread wrap gap="md">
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
