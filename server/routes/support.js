const express = require('express');
const { guestSupportForm, supportForm } = require('@keyway/rules/forms/support');
const { requireUser } = require('../middleware/auth');
const { inBody, validate } = require('../middleware/validate');
const { createRateLimit } = require('../services/rate-limits');
const {
  createGuestRequest,
  createMemberRequest,
  getSupportContact,
} = require('../services/support');
const { reply } = require('../utils/reply');

const MESSAGE_LIMIT = {
  name: 'support',
  maxCount: 10,
  windowMinutes: 60,
  getKey: (req) => req.user?.id ?? String(req.ip),
  message: 'You can send 10 messages an hour.',
};

function createSupportRouter(dependencies) {
  const messageLimit = createRateLimit(dependencies.db, MESSAGE_LIMIT);
  const router = express.Router();

  router.get('/', (req, res) => {
    reply(res, getSupportContact(dependencies.settings));
  });

  router.post(
    '/requests',
    requireUser(dependencies),
    validate(inBody(supportForm)),
    async (req, res) => {
      await messageLimit.consume(req);
      const reference = await createMemberRequest(dependencies, req.user, req.input);
      reply(res, { reference }, 201);
    },
  );

  router.post('/guest-requests', validate(inBody(guestSupportForm)), async (req, res) => {
    await messageLimit.consume(req);
    const reference = await createGuestRequest(dependencies, req.input);
    reply(res, { reference }, 201);
  });

  return router;
}

module.exports = createSupportRouter;
module.exports.isPublic = true;
