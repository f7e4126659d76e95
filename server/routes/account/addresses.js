const express = require('express');
const { addressForm } = require('@keyway/rules/forms/address');
const { requireAdmin } = require('../../middleware/auth');
const { inBody, recordId, validate } = require('../../middleware/validate');
const {
  createAddress,
  deleteAddress,
  listAddresses,
  updateAddress,
} = require('../../services/account/addresses');
const { reply } = require('../../utils/reply');

/** Any member can add an address, as Checkout requires. Only admins edit or delete one. */
function createAddressRouter({ db }) {
  const router = express.Router();
  router.param('id', recordId('That address'));

  router.get('/', async (req, res) => {
    reply(res, { items: await listAddresses(db, req.user.accountId), nextCursor: null });
  });

  router.post('/', validate(inBody(addressForm)), async (req, res) => {
    reply(res, await createAddress(db, req.user.accountId, req.input), 201);
  });

  router.patch(
    '/:id',
    requireAdmin,
    validate(inBody(addressForm, { partial: true })),
    async (req, res) => {
      reply(res, await updateAddress(db, req.user.accountId, req.params.id, req.input));
    },
  );

  router.delete('/:id', requireAdmin, async (req, res) => {
    await deleteAddress(db, req.user.accountId, req.params.id);
    reply(res, {});
  });

  return router;
}

module.exports = createAddressRouter;
