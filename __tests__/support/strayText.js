const strayIn = (node, parent) => {
  if (typeof node === 'string') return parent === 'Text' ? [] : [node];
  return (node?.children ?? []).flatMap((child) => strayIn(child, node.type));
};

let app = null;

export const watchForStrayText = (rendered) => (app = rendered);

/** Text outside a `Text` passes in a browser and in Jest, and fails on a phone. */
export function expectNoStrayText() {
  const children = [app?.toJSON()].flat();
  app = null;
  expect(strayIn({ children })).toEqual([]);
}
