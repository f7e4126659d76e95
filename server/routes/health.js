const express = require('express');
const { AppError } = require('../utils/app-error');
const { reply } = require('../utils/reply');

module.exports = ({ db }) =>
  express.Router().get('/', async (req, res) => {
    await db.one('SELECT 1').catch(() => {
      throw new AppError(503, 'unavailable', 'The database is not answering.');
    });
    reply(res, { status: 'ok' });
  });

module.exports.isPublic = true;
