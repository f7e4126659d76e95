const reply = (res, data, status = 200) => res.status(status).json({ success: true, data });

/**
 * Sets the ETag and answers 304 if the caller already has it. Express's own `req.fresh` will not do:
 * fetch adds `Cache-Control: no-cache` to every request that carries If-None-Match.
 */
function replyIfUnchanged(req, res, tag) {
  const etag = `W/"${tag}"`;
  res.setHeader('ETag', etag);
  if (req.headers['if-none-match'] !== etag) return false;
  res.status(304).end();
  return true;
}

module.exports = { reply, replyIfUnchanged };
