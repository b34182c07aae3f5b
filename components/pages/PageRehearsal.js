/** A phone runs bytecode, so it has nothing to compile ahead. */
export const PageRehearsal = () => null;
