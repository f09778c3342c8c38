import type { Compilable, CompiledQuery } from 'kysely';
import type { Handle } from './database';
import type { Engine } from './schema';

/** Holds a parameter's place while a query is built. */
class StandIn {
  constructor(readonly fill: (values: unknown[]) => unknown) {}
}

/** A parameter that is worked out from a value, which may be a stand-in. */
export function derive<Value>(value: Value, change: (value: Value) => unknown): unknown {
  return value instanceof StandIn ? new StandIn((values) => change(value.fill(values) as Value)) : change(value);
}

/**
 * For the queries that every connection or message runs, since building one costs more than SQLite takes to answer.
 * `build` is called once, with stand-ins for its values, so it may only pass them on as parameters.
 */
export function builtOnce<Values extends unknown[], Row>(
  build: (db: Handle, ...values: Values) => Compilable<Row>,
): (db: Handle, ...values: Values) => Promise<Row[]> {
  const built: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  const standInsFor = (given: Values): Values => given.map((_, at) => new StandIn((values) => values[at])) as Values;
  return async (db, ...values) => {
    const query = (built[db.engine] ??= build(db, ...standInsFor(values)).compile());
    const parameters = query.parameters.map((each) => (each instanceof StandIn ? each.fill(values) : each));
    return (await db.sql.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
