const express = require('express');
const { oneOf } = require('@keyway/rules/fields');
const { approvalRequestForm, approveForm, noteForm } = require('@keyway/rules/forms/approval');
const { requireAdmin } = require('../middleware/auth');
const { requireIdempotencyKey } = require('../middleware/idempotency-key');
const { inBody, inQuery, recordId, validate } = require('../middleware/validate');
const {
  approveRequest,
  rejectRequest,
  withdrawRequest,
} = require('../services/approvals/decisions');
const { getApproval, listApprovals } = require('../services/approvals/queries');
const { requestApproval, restoreApprovalToCart } = require('../services/approvals/requests');
const { cursorField } = require('../utils/number-paging');
const { reply } = require('../utils/reply');

const listQuery = {
  status: oneOf('Status', ['pending', 'closed'], { optional: true }),
  cursor: cursorField,
};

module.exports = function createApprovalsRouter(dependencies) {
  const router = express.Router();
  router.param('id', recordId('That request'));

  router.post(
    '/',
    validate(inBody(approvalRequestForm)),
    requireIdempotencyKey,
    async (req, res) => {
      reply(res, await requestApproval(dependencies, req.user, req.input), 201);
    },
  );

  router.get('/', validate(inQuery(listQuery)), async (req, res) => {
    reply(res, await listApprovals(dependencies.db, req.user, req.input));
  });

  router.get('/:id', async (req, res) => {
    reply(res, await getApproval(dependencies, req.user, req.params.id));
  });

  router.post('/:id/approve', requireAdmin, validate(inBody(approveForm)), async (req, res) => {
    reply(res, await approveRequest(dependencies, req.user, req.params.id, req.input));
  });

  router.post('/:id/reject', requireAdmin, validate(inBody(noteForm)), async (req, res) => {
    reply(res, await rejectRequest(dependencies, req.user, req.params.id, req.input));
  });

  router.post('/:id/withdraw', async (req, res) => {
    reply(res, await withdrawRequest(dependencies, req.user, req.params.id));
  });

  router.post('/:id/restore', async (req, res) => {
    reply(res, await restoreApprovalToCart(dependencies, req.user, req.params.id));
  });

  return router;
};
