import Card from '../../components/Card';
import RadioGroup from '../../components/RadioGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';
import { api } from '../../services/api';
import { refreshProfile, setProfile } from '../../stores/session';
import DefaultAddressRow from './DefaultAddressRow';
import useFreshUser from './useFreshUser';

const SCAN_MODE_OPTIONS = [
  {
    value: 'bin',
    title: 'Bin labels',
    detail: 'Scan your shelves, then send the tally to the cart.',
  },
  {
    value: 'catalog',
    title: 'Catalog part numbers',
    detail: 'Each scan goes straight into the cart.',
  },
];

export default function PreferencesScreen() {
  const user = useFreshUser();
  const save = useAction((changes) => api.patch('/me/preferences', changes), {
    onSuccess: setProfile,
  });
  const prefs = save.isPending ? { ...user.prefs, ...save.variables } : user.prefs;

  return (
    <Screen title="Preferences" narrow onRefresh={refreshProfile}>
      <Section title="Email me about">
        <Card rows>
          <SwitchRow
            icon="cube-outline"
            title="Orders"
            detail="Placed, shipped, delivered or canceled"
            value={prefs.notifyOrders}
            onChange={(notifyOrders) => save.mutate({ notifyOrders })}
          />
          <SwitchRow
            icon="document-text-outline"
            title="Quotes"
            detail="Priced or declined"
            value={prefs.notifyQuotes}
            onChange={(notifyQuotes) => save.mutate({ notifyQuotes })}
          />
        </Card>
      </Section>
      <Section title="Delivery">
        <Card rows>
          <DefaultAddressRow
            title="My default address"
            addressId={prefs.defaultAddressId}
            nullTitle="Same as the company default"
            onChange={(defaultAddressId) => save.mutate({ defaultAddressId })}
          />
        </Card>
      </Section>
      <Section title="Open the scanner for">
        <Card>
          <RadioGroup
            label="Scanner mode"
            options={SCAN_MODE_OPTIONS}
            value={prefs.defaultScanMode}
            onChange={(defaultScanMode) => save.mutate({ defaultScanMode })}
          />
        </Card>
      </Section>
    </Screen>
  );
}
