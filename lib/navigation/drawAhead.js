/** A phone builds a screen when it opens; only its data is loaded ahead. */
export function drawAhead() {}
