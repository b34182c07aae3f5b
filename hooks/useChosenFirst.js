import { useState } from 'react';

/**
 * `options` for a line that scrolls, led by the one whose `key` was `chosen` when
 * it opened, which would else be out of sight. Later choices move nothing.
 */
export function useChosenFirst(options, key, chosen) {
  const [first] = useState(chosen);
  if (!first) return options;
  return [
    ...options.filter((option) => option[key] === first),
    ...options.filter((option) => option[key] !== first),
  ];
}
