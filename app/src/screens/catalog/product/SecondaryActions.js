import Column from '../../../components/Column';
import Row from '../../../components/Row';
import AddToListButton from '../../lists/AddToListButton';
import AddToQuoteButton from '../../quotes/AddToQuoteButton';

export default function SecondaryActions({ product, qty }) {
  const items = [{ product, qty }];
  return (
    <Column gap="sm">
      <Row wrap>
        <AddToListButton items={items} variant="outline" size="sm" fill />
        <AddToQuoteButton items={items} variant="outline" size="sm" fill />
      </Row>
    </Column>
  );
}
