// The only route that receives card numbers. It passes them to the gateway and never stores, logs
// or echoes them. The `token` query parameter authorizes each request.
const path = require('node:path');
const express = require('express');
const {
  claimGatewayAttempt,
  findCardFormLink,
  redeemCardFormLink,
} = require('../services/payments/card-form-links');
const { toGatewayCard, validateCardInput } = require('../services/payments/card-input');
const { FONT_FILES } = require('../utils/font-files');
const { renderCardForm, renderExpiredPage } = require('../views/card-form/pages');

const ASSET_FILES = {
  'styles.css': require.resolve('../views/card-form/styles.css'),
  'format-inputs.js': require.resolve('../views/card-form/format-inputs'),
  'regular.ttf': FONT_FILES.regular,
  'strong.ttf': FONT_FILES.strong,
};

/** Browsers apply `form-action` to the redirect after a POST, so it must allow `returnUrl`. */
function buildContentSecurityPolicy(returnUrl) {
  const { protocol, origin } = new URL(returnUrl);
  const returnSource = protocol.startsWith('http') ? origin : protocol;
  return `default-src 'self'; base-uri 'none'; frame-ancestors 'none'; form-action 'self' ${returnSource}`;
}

module.exports = function createCardFormRouter({ db, gateway, log }) {
  const router = express.Router();

  async function requireUsableLink(req, res, next) {
    const { token } = req.query;
    const link = gateway && typeof token === 'string' ? await findCardFormLink(db, token) : null;
    // A second tap on the submit button arrives after the first has saved the card.
    if (req.method === 'POST' && link?.isUsed) return res.redirect(303, link.returnUrl);
    if (!link?.isUsable) return res.status(410).send(renderExpiredPage(link));
    res.set('Content-Security-Policy', buildContentSecurityPolicy(link.returnUrl));
    req.link = link;
    return next();
  }

  async function submitCard(req, res) {
    const { link } = req;
    const { values, errors } = validateCardInput(req.body);
    const sendErrors = (status, formErrors) =>
      res.status(status).send(renderCardForm(link, values, formErrors));
    if (Object.keys(errors).length > 0) return sendErrors(400, errors);
    if (!(await claimGatewayAttempt(db, link)))
      return res.status(410).send(renderExpiredPage(link));

    const card = toGatewayCard(values);
    let tokenization;
    try {
      tokenization = await gateway.tokenizeCard(card);
    } catch (error) {
      log.error(`${req.id} Card tokenization failed: ${error.message}`);
      return sendErrors(503, { form: 'We could not reach the card processor. Try again shortly.' });
    }
    if (!tokenization) {
      return sendErrors(400, {
        form: 'This card was not accepted. Check it, or use another card.',
      });
    }

    await redeemCardFormLink(db, link, {
      token: tokenization.token,
      brand: tokenization.brand,
      last4: card.number.slice(-4),
      expiryMonth: card.expiryMonth,
      expiryYear: card.expiryYear,
    });
    return res.redirect(303, link.returnUrl);
  }

  router.get('/', requireUsableLink, (req, res) => res.send(renderCardForm(req.link)));
  router.post('/', express.urlencoded({ limit: '4kb' }), requireUsableLink, submitCard);

  router.get('/assets/:name', (req, res, next) => {
    if (!Object.hasOwn(ASSET_FILES, req.params.name)) return next();
    const file = ASSET_FILES[req.params.name];
    res.set('Cache-Control', 'no-cache');
    return res.sendFile(path.basename(file), { root: path.dirname(file) });
  });

  return router;
};

module.exports.isPublic = true;
