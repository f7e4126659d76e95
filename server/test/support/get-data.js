/** Sends a GET as `user`, asserts status 200 and returns the response's `data`. */
async function getData(user, path, query = {}) {
  const response = await user.get(path).query(query).expect(200);
  return response.body.data;
}

module.exports = { getData };
