import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import ProductRow from '../../../components/ProductRow';
import SubstituteButton from '../../../components/SubstituteButton';

export default function DiscontinuedNotice({ product: { name, replacement } }) {
  return (
    <>
      <Notice
        tone="warning"
        title="No longer available"
        message={replacement ? 'Its replacement is below.' : 'This part has been discontinued.'}
      >
        <SubstituteButton product={{ name }} />
      </Notice>
      {replacement && (
        <Card title="Replacement" rows>
          <ProductRow product={replacement} />
        </Card>
      )}
    </>
  );
}
