/**
 * Lets every feature take part in another's change, inside its transaction,
 * so that each writes only its own tables. Gives their results, merged.
 */
export async function runHook(context, name, details) {
  const results = {};
  for (const { hooks } of context.features) {
    Object.assign(results, await hooks?.[name]?.(context, details));
  }
  return results;
}
