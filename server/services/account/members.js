const { formatCount } = require('@keyway/rules/format');
const { conflict, notFound } = require('../../utils/app-error');
const { queueInvitation } = require('../auth/code-mails');
const { deleteUserCodes } = require('../auth/codes');
const { deleteUserSessions } = require('../auth/sessions');
const { lockCart } = require('../cart');
const { transferSharedLists } = require('../lists/ownership');
const { lockAccount } = require('./account-lock');

const MAX_MEMBERS = 2000;

const MEMBER_COLUMNS = 'id, account_id, role, name, email, is_invited, created_at';

const listMembers = (db, accountId) =>
  db.all(
    `SELECT ${MEMBER_COLUMNS} FROM users
     WHERE account_id = $1 AND removed_at IS NULL ORDER BY lower(name), id`,
    [accountId],
  );

async function getMember(db, accountId, memberId) {
  const member = await db.one(
    `SELECT ${MEMBER_COLUMNS} FROM users WHERE id = $1 AND account_id = $2 AND removed_at IS NULL`,
    [memberId, accountId],
  );
  if (!member) throw notFound('That member');
  return member;
}

/**
 * Returns an active admin of the account, preferring `caller`, or throws a 409 if none remains.
 * Requires the account lock, so that two admins cannot remove each other concurrently.
 */
async function requireRemainingAdmin(tx, caller) {
  const admin = await tx.one(
    `SELECT id FROM users
     WHERE account_id = $1 AND role = 'admin' AND removed_at IS NULL AND NOT is_invited
     ORDER BY id = $2 DESC, created_at LIMIT 1`,
    [caller.accountId, caller.id],
  );
  if (!admin) {
    throw conflict('last_admin', 'An account needs an admin. Make someone else an admin first.');
  }
  return admin;
}

const inviteMember = (db, accountId, { name, email, role }) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const { memberCount } = await tx.one(
      'SELECT count(*) AS member_count FROM users WHERE account_id = $1 AND removed_at IS NULL',
      [accountId],
    );
    if (memberCount >= MAX_MEMBERS) {
      throw conflict(
        'too_many_members',
        `An account can have up to ${formatCount(MAX_MEMBERS)} members.`,
      );
    }

    const member = await tx.one(
      `INSERT INTO users (account_id, role, name, email, is_invited) VALUES ($1, $2, $3, $4, true)
       ON CONFLICT DO NOTHING RETURNING ${MEMBER_COLUMNS}`,
      [accountId, role, name, email],
    );
    if (!member) {
      const message = 'This person is already on your account.';
      throw conflict('already_member', message, { errors: [{ field: 'email', message }] });
    }
    await queueInvitation(tx, member.id);
    return member;
  });

async function resendInvitation(db, member) {
  if (!member.isInvited) throw conflict('already_member', `${member.name} has already joined.`);
  await queueInvitation(db, member.id);
}

const changeRole = (db, caller, memberId, role) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, caller.accountId);
    const member = await getMember(tx, caller.accountId, memberId);
    await tx.run('UPDATE users SET role = $2 WHERE id = $1', [member.id, role]);
    await requireRemainingAdmin(tx, caller);
    return { ...member, role };
  });

/** Removes a member or cancels an invitation. The user row is retained for orders and quotes. */
const removeMember = (db, caller, memberId) =>
  db.transaction(async (tx) => {
    const member = await getMember(tx, caller.accountId, memberId);
    // The cart lock waits for the member's in-flight list changes and orders.
    await lockCart(tx, member.id);
    await lockAccount(tx, caller.accountId);
    await tx.run('UPDATE users SET removed_at = now(), password_hash = NULL WHERE id = $1', [
      member.id,
    ]);
    const admin = await requireRemainingAdmin(tx, caller);
    await transferSharedLists(tx, member.id, admin.id);
    await deleteUserSessions(tx, member.id);
    await deleteUserCodes(tx, member.id);
  });

module.exports = {
  listMembers,
  getMember,
  inviteMember,
  resendInvitation,
  changeRole,
  removeMember,
};
