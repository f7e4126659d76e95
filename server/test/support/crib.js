/** Creates a bin label as `user`, for a new product unless `fields.sku` is given. */
async function addBinLabel(keyway, user, fields = {}) {
  const sku = fields.sku ?? (await keyway.addProduct()).sku;
  const body = { defaultQty: 6, location: 'Aisle 3, shelf B', ...fields, sku };
  return (await user.post('/bin-labels', body).expect(201)).body.data;
}

/** Returns a supertest request that uploads `lines` as a CSV file to `path`. */
function uploadCsv(user, path, lines) {
  return user.post(path).attach('file', Buffer.from(lines.join('\r\n')), 'import.csv');
}

module.exports = { addBinLabel, uploadCsv };
