/** Creates a list of `user` through the API. Without `items` it has 2 of a new product. */
async function addList(keyway, user, fields = {}) {
  const items = fields.items ?? [{ sku: (await keyway.addProduct()).sku, qty: 2 }];
  const response = await user
    .post('/lists', { name: 'Line 3 spares', ...fields, items })
    .expect(201);
  return response.body.data;
}

async function getList(user, listId) {
  return (await user.get(`/lists/${listId}`).expect(200)).body.data;
}

module.exports = { addList, getList };
