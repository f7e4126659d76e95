// What became of one queued change. A refusal never stops the changes after it.

const applied = (details) => ({ status: 'applied', ...details });

const refused = (code, message) => ({ status: 'refused', code, message });

module.exports = { applied, refused };
