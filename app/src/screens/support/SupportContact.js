import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Column from '../../components/Column';
import MenuRow from '../../components/MenuRow';
import QueryState from '../../components/QueryState';
import useApiQuery from '../../hooks/useApiQuery';
import { showToast } from '../../stores/toast';

/** `openURL` rejects on a device without a phone or mail app. */
async function openContactUrl(url) {
  try {
    await openURL(url);
  } catch {
    showToast('This device has no app for that. Send a message below.', { tone: 'error' });
  }
}

function ContactCard({ phone, email, hours }) {
  return (
    <Card rows>
      {phone && (
        <MenuRow
          role="link"
          icon="call-outline"
          title="Call us"
          detail={phone}
          onPress={() => openContactUrl(`tel:${phone.replace(/[^\w+]/g, '')}`)}
        />
      )}
      <MenuRow
        role="link"
        icon="mail-outline"
        title="Email us"
        detail={email}
        onPress={() => openContactUrl(`mailto:${email}`)}
      />
      <MenuRow icon="time-outline" title="Hours" detail={hours} />
    </Card>
  );
}

/** The contact details. `children` follow them, hidden until the height of the details is known. */
export default function SupportContact({ children }) {
  const query = useApiQuery('/support');
  return (
    <>
      <QueryState query={query}>{(contact) => <ContactCard {...contact} />}</QueryState>
      {children && <Column style={query.isLoading && styles.hidden}>{children}</Column>}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
