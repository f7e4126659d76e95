import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import MenuRow from '../../components/MenuRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import { clearReturnPath } from '../../navigation/returnPath';
import { confirm } from '../../stores/confirm';
import { useQueue } from '../../stores/queue';
import { refreshProfile, signOut, useUser } from '../../stores/session';
import { COMPANY_GROUP, HELP_GROUP, PURCHASING_GROUP, SETTINGS_GROUP } from './menuGroups';
import useFreshUser from './useFreshUser';
import UserCard from './UserCard';

function confirmSignOut() {
  const queuedCount = useQueue.getState().waiting.length;
  const message =
    queuedCount > 0
      ? `${plural(queuedCount, 'change has', 'changes have')} not synced yet. Your work stays on this device, and syncs the next time you sign in here.`
      : 'Your cart and lists are saved to your account.';
  return confirm({ title: 'Sign out?', message, confirmTitle: 'Sign out', danger: true });
}

async function handleSignOut() {
  if (!(await confirmSignOut())) return;
  await signOut();
  // Otherwise the next sign-in would open the current URL instead of Home.
  clearReturnPath();
}

function MenuGroup({ group }) {
  const go = useGo();
  const isAdmin = useUser().role === 'admin';
  const visibleItems = group.items.filter(({ isAdminOnly }) => isAdmin || !isAdminOnly);
  return (
    <Section title={group.title}>
      <Card rows>
        {visibleItems.map(({ screen, icon, title, detail }) => (
          <MenuRow
            key={screen}
            role="link"
            icon={icon}
            title={title}
            detail={detail}
            onPress={() => go(screen)}
          />
        ))}
      </Card>
    </Section>
  );
}

export default function AccountScreen() {
  const user = useFreshUser();
  const isDesktop = useIsDesktop();
  const signOutButton = (
    <Button title="Sign out" icon="log-out-outline" variant="danger" onPress={handleSignOut} />
  );

  if (isDesktop) {
    return (
      <Screen title="Account" actions={signOutButton}>
        <UserCard user={user} />
        <Row top gap="lg">
          <Column fill>
            <MenuGroup group={PURCHASING_GROUP} />
            <MenuGroup group={HELP_GROUP} />
          </Column>
          <Column fill>
            <MenuGroup group={COMPANY_GROUP} />
            <MenuGroup group={SETTINGS_GROUP} />
          </Column>
        </Row>
      </Screen>
    );
  }
  return (
    <Screen title="Account" onRefresh={refreshProfile}>
      <UserCard user={user} />
      <MenuGroup group={PURCHASING_GROUP} />
      <MenuGroup group={COMPANY_GROUP} />
      <MenuGroup group={SETTINGS_GROUP} />
      <MenuGroup group={HELP_GROUP} />
      {signOutButton}
    </Screen>
  );
}
