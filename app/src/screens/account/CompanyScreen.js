import { useState } from 'react';
import { companyNameForm } from '@keyway/rules/forms/account';
import Card from '../../components/Card';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';
import useGo from '../../hooks/useGo';
import useRuledForm from '../../hooks/useRuledForm';
import { api } from '../../services/api';
import { refreshProfile } from '../../stores/session';
import DefaultAddressRow from './DefaultAddressRow';
import useFreshUser from './useFreshUser';

async function saveAccount(changes) {
  await api.patch('/account', changes);
  await refreshProfile();
}

function CompanyNameDialog({ companyName, onClose }) {
  const form = useRuledForm(companyNameForm, { companyName }, async (values) => {
    await saveAccount(values);
    onClose();
  });
  return (
    <FormDialog title="Rename company" form={form} onClose={onClose}>
      <Field form={form} name="companyName" label="Company name" autoCapitalize="words" autoFocus />
    </FormDialog>
  );
}

function TermsRow({ isEnabled }) {
  const go = useGo();
  const rowProps = { icon: 'receipt-outline', title: 'Account terms' };
  if (!isEnabled) {
    return (
      <MenuRow
        {...rowProps}
        detail="Not set up. Contact us to apply."
        onPress={() => go('Support')}
      />
    );
  }
  return (
    <MenuRow
      {...rowProps}
      detail="Order now and pay by invoice."
      trailing={<Pill title="Active" tone="success" />}
    />
  );
}

export default function CompanyScreen() {
  const user = useFreshUser();
  const isAdmin = user.role === 'admin';
  const [isRenaming, setIsRenaming] = useState(false);
  const save = useAction(saveAccount);
  const account = save.isPending ? { ...user.account, ...save.variables } : user.account;

  return (
    <Screen title="Company profile" narrow onRefresh={refreshProfile}>
      {!isAdmin && <Notice message="Only an account admin can change company details." />}
      <Card rows>
        <MenuRow
          icon="business-outline"
          title="Company name"
          detail={account.companyName}
          onPress={isAdmin ? () => setIsRenaming(true) : undefined}
        />
        <DefaultAddressRow
          title="Default address"
          addressId={account.defaultAddressId}
          onChange={isAdmin ? (defaultAddressId) => save.mutate({ defaultAddressId }) : undefined}
        />
      </Card>
      <Section title="Ordering">
        <Card rows>
          <TermsRow isEnabled={account.termsEnabled} />
          <SwitchRow
            icon="document-text-outline"
            title="Require a PO number"
            detail="No order can be placed without one."
            value={account.poRequired}
            disabled={!isAdmin}
            onChange={(poRequired) => save.mutate({ poRequired })}
          />
        </Card>
      </Section>
      {isRenaming && (
        <CompanyNameDialog companyName={account.companyName} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}
