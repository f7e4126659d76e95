const express = require('express');
const { id, text } = require('@keyway/rules/fields');
const { MAX_LIST_NAME_CHARS, listForm } = require('@keyway/rules/forms/list');
const { LIST_OPS } = require('@keyway/rules/lists');
const { inBody, inQuery, recordId, validate } = require('../middleware/validate');
const { createChangesChain, createLinesChain } = require('../middleware/validate-lines');
const { getList, getListsPage } = require('../services/lists/read');
const { changeLists, createList, deleteList, updateList } = require('../services/lists/write');
const { reply } = require('../utils/reply');

const pageForm = { cursor: id('Cursor', { optional: true }) };
const itemsChain = createLinesChain('items');
const changesChain = createChangesChain(LIST_OPS, {
  listId: id('List'),
  name: (value, change) =>
    text('List name', { max: MAX_LIST_NAME_CHARS, optional: change.op !== 'create' })(value),
  shared: listForm.shared,
});

/** The services key lists by id in PostgreSQL's lower-case form. */
const getListId = (req) => req.params.id.toLowerCase();

module.exports = function createListsRouter({ db }) {
  const router = express.Router();
  router.param('id', recordId('That list'));

  router.get('/', validate(inQuery(pageForm)), async (req, res) => {
    reply(res, await getListsPage(db, req.user, req.input.cursor));
  });

  router.post('/', validate(inBody(listForm), itemsChain), async (req, res) => {
    reply(res, await createList(db, req.user, req.input), 201);
  });

  router.put('/', validate(changesChain), async (req, res) => {
    reply(res, await changeLists(db, req.user, req.input.changes));
  });

  router.get('/:id', async (req, res) => {
    reply(res, await getList(db, req.user, getListId(req)));
  });

  router.patch(
    '/:id',
    validate(inBody(listForm, { partial: true }), itemsChain),
    async (req, res) => {
      reply(res, await updateList(db, req.user, getListId(req), req.input));
    },
  );

  router.delete('/:id', async (req, res) => {
    await deleteList(db, req.user, getListId(req));
    reply(res, null);
  });

  return router;
};
