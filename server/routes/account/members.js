const express = require('express');
const { invitationForm, roleForm } = require('@keyway/rules/forms/account');
const { requireAdmin } = require('../../middleware/auth');
const { inBody, recordId, validate } = require('../../middleware/validate');
const {
  changeRole,
  getMember,
  inviteMember,
  listMembers,
  removeMember,
  resendInvitation,
} = require('../../services/account/members');
const { createRateLimit } = require('../../services/rate-limits');
const { reply } = require('../../utils/reply');

const RECIPIENT_LIMIT = {
  name: 'invitation-recipient',
  maxCount: 5,
  windowMinutes: 60,
  getKey: ({ accountId, email }) => `${accountId} ${email}`,
  message: 'This person has been sent several invitations already.',
};
const ACCOUNT_LIMIT = {
  name: 'invitation-account',
  maxCount: 200,
  windowMinutes: 60,
  getKey: ({ accountId }) => accountId,
  message: 'An account can send 200 invitations an hour.',
};

function createMemberRouter({ db }) {
  const recipientLimit = createRateLimit(db, RECIPIENT_LIMIT);
  const accountLimit = createRateLimit(db, ACCOUNT_LIMIT);

  async function countInvitation(accountId, email) {
    await recipientLimit.consume({ accountId, email });
    await accountLimit.consume({ accountId });
  }

  const router = express.Router();
  router.use(requireAdmin);
  router.param('id', recordId('That member'));

  router.get('/', async (req, res) => {
    reply(res, { items: await listMembers(db, req.user.accountId), nextCursor: null });
  });

  router.post('/', validate(inBody(invitationForm)), async (req, res) => {
    await countInvitation(req.user.accountId, req.input.email);
    reply(res, await inviteMember(db, req.user.accountId, req.input), 201);
  });

  router.post('/:id/resend', async (req, res) => {
    const member = await getMember(db, req.user.accountId, req.params.id);
    await countInvitation(req.user.accountId, member.email);
    await resendInvitation(db, member);
    reply(res, member);
  });

  router.patch('/:id', validate(inBody(roleForm)), async (req, res) => {
    reply(res, await changeRole(db, req.user, req.params.id, req.input.role));
  });

  router.delete('/:id', async (req, res) => {
    await removeMember(db, req.user, req.params.id);
    reply(res, {});
  });

  return router;
}

module.exports = createMemberRouter;
