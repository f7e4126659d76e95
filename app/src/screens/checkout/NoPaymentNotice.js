import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useApiQuery from '../../hooks/useApiQuery';
import useGo from '../../hooks/useGo';

/** For an account without terms on a server without a card gateway. */
export default function NoPaymentNotice() {
  const go = useGo();
  const { data: support } = useApiQuery('/support');
  const contact = support ? ` at ${support.phone ?? support.email}` : '';
  return (
    <Notice
      tone="warning"
      title="Your account has no way to pay yet"
      message={`Contact Keyway support${contact} to set up account terms.`}
    >
      <Button title="Contact support" variant="outline" onPress={() => go('Support')} />
    </Notice>
  );
}
