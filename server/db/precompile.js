class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/**
 * For hot paths: builds and compiles a query once, and gives a function of
 * `(db, values)` that resolves to its rows. `build` must not branch on values.
 */
export function precompile(build) {
  const compiledByDialect = new WeakMap();

  return async function run(db, values) {
    const executor = db.getExecutor();
    let compiled = compiledByDialect.get(executor.adapter);
    if (!compiled) {
      compiled = build(db, placeholders).compile();
      compiledByDialect.set(executor.adapter, compiled);
    }
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter
    );
    const { rows } = await executor.executeQuery({ ...compiled, parameters });
    return rows;
  };
}
