const express = require('express');
const { flag, text } = require('@keyway/rules/fields');
const { ownOrigins } = require('../middleware/security');
const { inBody, recordId, validate } = require('../middleware/validate');
const { createCardFormLink } = require('../services/payments/card-form-links');
const { deleteCard, listCards } = require('../services/payments/cards');
const { createRateLimit } = require('../services/rate-limits');
const { conflict, invalid } = require('../utils/app-error');
const { reply } = require('../utils/reply');

// With the attempt limit of each link, this bounds how many card numbers a user can try.
const LINK_LIMIT = {
  name: 'card-form-link',
  maxCount: 20,
  windowMinutes: 60,
  getKey: (user) => user.id,
  message: 'You can open the card form 20 times an hour.',
};

const linkForm = {
  returnUrl: text('returnUrl', { max: 500 }),
  selectForCheckout: flag('selectForCheckout', { optional: true }),
};

/** Allows the app's link scheme, the web app's origins, and Expo Go on one of those hosts. */
function isAllowedReturnUrl(settings, returnUrl) {
  if (!URL.canParse(returnUrl)) return false;
  const { protocol, origin, hostname } = new URL(returnUrl);
  const origins = ownOrigins(settings);
  if (protocol === 'keyway:') return true;
  if (protocol === 'exp:') return origins.some((own) => new URL(own).hostname === hostname);
  return protocol.startsWith('http') && origins.includes(origin);
}

module.exports = function createPaymentMethodsRouter({ db, settings, gateway }) {
  const linkLimit = createRateLimit(db, LINK_LIMIT);
  const router = express.Router();
  router.param('id', recordId('That card'));

  router.get('/', async (req, res) => {
    const items = await listCards(db, req.user.id);
    reply(res, { items, nextCursor: null, cardsEnabled: Boolean(gateway) });
  });

  router.post('/form-links', validate(inBody(linkForm)), async (req, res) => {
    if (!gateway) throw conflict('cards_unavailable', 'Card payments are not available.');
    if (!isAllowedReturnUrl(settings, req.input.returnUrl)) {
      throw invalid('returnUrl', 'returnUrl must be an address of the Keyway app.');
    }
    await linkLimit.consume(req.user);
    reply(res, { path: await createCardFormLink(db, req.user, req.input) }, 201);
  });

  router.delete('/:id', async (req, res) => {
    await deleteCard(db, req.user.id, req.params.id);
    reply(res, null);
  });

  return router;
};
