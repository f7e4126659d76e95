const express = require('express');
const { Refusal } = require('../utils/refusal');
const { reply } = require('../utils/reply');

module.exports = ({ db }) =>
  express.Router().get('/', async (req, res) => {
    await db.one('SELECT 1').catch(() => {
      throw new Refusal(503, 'unavailable', 'The database is not answering.');
    });
    reply(res, { status: 'ok' });
  });

module.exports.isPublic = true;
