import { useState } from 'react';
import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FilterField from '../../components/FilterField';
import ListScreen from '../../components/ListScreen';
import Screen from '../../components/Screen';
import useApiQuery from '../../hooks/useApiQuery';
import useIsDesktop from '../../hooks/useIsDesktop';
import { useUser } from '../../stores/session';
import InviteDialog from './InviteDialog';
import MemberDialog from './MemberDialog';
import MemberRow from './MemberRow';

function filterMembers(members, filterText) {
  const searchText = filterText.trim().toLowerCase();
  return members.filter(({ name, email }) => `${name} ${email}`.toLowerCase().includes(searchText));
}

function MemberList({ userId }) {
  const isDesktop = useIsDesktop();
  const query = useApiQuery('/account/members');
  const [filterText, setFilterText] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMember, setSelectedMember] = useState(null);
  const members = query.data?.items ?? [];

  const inviteButton = (
    <Button title="Invite a member" icon="person-add-outline" onPress={() => setIsInviting(true)} />
  );
  return (
    <>
      <ListScreen
        title="Members"
        subtitle={query.data ? plural(members.length, 'person', 'people') : undefined}
        narrow
        query={query}
        items={filterMembers(members, filterText)}
        actions={isDesktop ? inviteButton : null}
        footer={isDesktop ? null : inviteButton}
        top={<FilterField label="Find a member" value={filterText} onChangeText={setFilterText} />}
        renderItem={(member) => (
          <MemberRow
            member={member}
            isCurrentUser={member.id === userId}
            onPress={() => setSelectedMember(member)}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody matches"
            message="Check the spelling, or invite them."
          />
        }
      />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MemberDialog member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}

export default function MembersScreen() {
  const user = useUser();
  if (user.role === 'admin') return <MemberList userId={user.id} />;
  return (
    <Screen title="Members" narrow>
      <EmptyState
        icon="lock-closed-outline"
        tone="quiet"
        title="For admins only"
        message="Ask an admin of your account to add or remove people."
      />
    </Screen>
  );
}
