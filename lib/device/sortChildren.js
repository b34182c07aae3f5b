function longestOrderedRun(elements, rankOf) {
  const runs = [];
  for (const element of elements) {
    const run = runs.at(-1);
    if (run && rankOf(run.at(-1)) <= rankOf(element)) run.push(element);
    else runs.push([element]);
  }
  return runs.sort((a, b) => b.length - a.length)[0];
}

/** Sorts a DOM element's children, moving few, since each one moved is laid out anew. */
export function sortChildren(parent, rankOf) {
  const children = [...parent.children];
  const staying = longestOrderedRun(children, rankOf);
  if (staying.length === children.length) return;
  const focused = parent.querySelector(':focus');

  let next = null;
  for (const child of children
    .sort((a, b) => rankOf(a) - rankOf(b))
    .reverse()) {
    if (!staying.includes(child)) parent.insertBefore(child, next);
    next = child;
  }
  focused?.focus({ preventScroll: true });
}
