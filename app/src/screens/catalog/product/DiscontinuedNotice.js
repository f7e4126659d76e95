import { MAX_SEARCH_CHARS } from '@keyway/rules/limits';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import ProductRow from '../../../components/ProductRow';
import useGo from '../../../hooks/useGo';

export default function DiscontinuedNotice({ product: { name, replacement } }) {
  const go = useGo();
  return (
    <>
      <Notice
        tone="warning"
        title="No longer available"
        message={replacement ? 'Its replacement is below.' : 'This part has been discontinued.'}
      >
        <Button
          title="Search for a substitute"
          icon="search-outline"
          variant="outline"
          onPress={() => go('Search', { q: name.slice(0, MAX_SEARCH_CHARS) })}
        />
      </Notice>
      {replacement && (
        <Card title="Replacement" rows>
          <ProductRow product={replacement} />
        </Card>
      )}
    </>
  );
}
