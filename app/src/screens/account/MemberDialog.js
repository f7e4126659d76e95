import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import RadioGroup from '../../components/RadioGroup';
import Text from '../../components/Text';
import { invalidate } from '../../hooks/useApiQuery';
import { api } from '../../services/api';
import { currentUserId, refreshProfile, signOut } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { ROLE_OPTIONS } from './roles';

async function saveRole(member, role) {
  await api.patch(`/account/members/${member.id}`, { role });
  if (member.id === currentUserId()) await refreshProfile();
  showToast('Role saved.');
}

async function resendInvitation(member) {
  await api.post(`/account/members/${member.id}/resend`);
  showToast(`Invitation sent to ${member.email}.`);
}

async function removeMember(member) {
  await api.delete(`/account/members/${member.id}`);
  if (member.id === currentUserId()) await signOut();
  showToast(`${member.name} was removed.`);
}

/** Removal is confirmed inside this dialog, because iOS cannot present a second modal over it. */
export default function MemberDialog({ member, onClose }) {
  const [role, setRole] = useState(member.role);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const {
    mutate: runAction,
    isPending,
    error,
  } = useMutation({
    mutationFn: (action) => action(member, role),
    onSuccess: async () => {
      await invalidate('/account/members');
      onClose();
    },
  });
  const errorNotice = error ? <Notice tone="error" message={error.message} /> : null;

  if (isConfirmingRemoval) {
    const removalButtons = (
      <>
        <Button title="Cancel" variant="outline" fill onPress={onClose} />
        <Button
          title="Remove member"
          variant="danger"
          fill
          loading={isPending}
          onPress={() => runAction(removeMember)}
        />
      </>
    );
    return (
      <Dialog title={`Remove ${member.name}?`} footer={removalButtons} onClose={onClose}>
        <Text>
          {member.isInvited
            ? 'Their invitation stops working.'
            : 'They are signed out right away. Their orders and quotes stay on the account, and their shared lists pass to an admin.'}
        </Text>
        {errorNotice}
      </Dialog>
    );
  }

  const buttons = (
    <>
      <Button title="Remove" variant="danger" fill onPress={() => setIsConfirmingRemoval(true)} />
      <Button
        title="Save role"
        fill
        disabled={role === member.role || isPending}
        onPress={() => runAction(saveRole)}
      />
    </>
  );
  return (
    <Dialog title={member.name} footer={buttons} onClose={onClose}>
      <Text color="quiet">{member.email}</Text>
      {member.isInvited && (
        <Notice icon="mail-unread-outline" message="They have not accepted their invitation yet.">
          <Button
            title="Resend invitation"
            variant="outline"
            disabled={isPending}
            onPress={() => runAction(resendInvitation)}
          />
        </Notice>
      )}
      <RadioGroup label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      {errorNotice}
    </Dialog>
  );
}
