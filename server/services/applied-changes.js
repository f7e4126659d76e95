const { buildArrayParameterSql } = require('../utils/array-parameter');

/**
 * Applies each change once, however often a device sends it, and returns every change's outcome.
 * The caller holds the user's cart lock (`lockCart`), which puts that user's requests in line.
 *
 * `apply(change, undone)` returns an outcome of rules/outcome. For an undo, `undone` is the outcome
 * of the change that it names, unless that was undone before.
 */
async function applyOnce(tx, userId, changes, apply) {
  const named = changes.flatMap(({ undoes }) => undoes ?? []);
  const earlier = await tx.all(
    `SELECT id, undoes, outcome FROM applied_changes
     WHERE user_id = $1 AND id = ANY(${buildArrayParameterSql('$2', 'uuid[]')})
     UNION ALL
     SELECT id, undoes, outcome FROM applied_changes
     WHERE user_id = $1 AND undoes = ANY(${buildArrayParameterSql('$3', 'uuid[]')})`,
    [userId, [...changes.map(({ id }) => id), ...named], named],
  );
  const outcomes = new Map(earlier.map(({ id, outcome }) => [id, outcome]));
  const spent = new Set(earlier.map(({ undoes }) => undoes));

  const fresh = [];
  for (const change of changes) {
    if (outcomes.has(change.id)) continue;
    const outcome = await apply(
      change,
      spent.has(change.undoes) ? undefined : outcomes.get(change.undoes),
    );
    const undoes = change.op === 'undo' && outcome.status === 'applied' ? change.undoes : null;
    outcomes.set(change.id, outcome);
    spent.add(undoes);
    fresh.push({ id: change.id, undoes, outcome });
  }

  if (fresh.length > 0) {
    await tx.run(
      `INSERT INTO applied_changes (user_id, id, undoes, outcome)
       SELECT $1, id, undoes, outcome FROM jsonb_to_recordset($2) AS (id uuid, undoes uuid, outcome jsonb)`,
      [userId, JSON.stringify(fresh)],
    );
  }
  return changes.map(({ id }) => ({ id, ...outcomes.get(id) }));
}

module.exports = { applyOnce };
