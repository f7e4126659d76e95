import Card from '../../components/Card';
import Screen from '../../components/Screen';
import useIsDesktop from '../../hooks/useIsDesktop';
import SupportContact from './SupportContact';
import SupportForm from './SupportForm';

export default function SupportScreen({ route }) {
  const isDesktop = useIsDesktop();
  const formCard = (
    <Card title="Send a message">
      <SupportForm orderNumber={route.params?.orderNumber} />
    </Card>
  );
  return (
    <Screen title="Contact support" aside={isDesktop ? <SupportContact /> : null}>
      {isDesktop ? formCard : <SupportContact>{formCard}</SupportContact>}
    </Screen>
  );
}
