const { workerData } = require('piscina');
const { analyzeBatch } = require('./analyze-batch');

module.exports = (rowsJson) => analyzeBatch(rowsJson, workerData.categories);
