import { Lexer, Tokenizer, walkTokens } from 'marked';

const ARABIC_LETTERS = /[\u0621-\u064A]/g;
const LATIN_LETTERS = /[A-Za-z]/g;
const UP_TO_ARABIC =
  /[-−]?(?:\([^\u0600-\u06FF\n]*\)|[\dA-Za-z])[^\u0600-\u06FF\n]*/g;
const IS_FORMULA = /[-−+*×/÷^=<>A-Za-z]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Leaves the stars of `2*3*4` and `x**2 + y**2`, which Markdown takes for emphasis. */
class ArithmeticTokenizer extends Tokenizer {
  emStrong(source, masked, before = '') {
    if (/[\w)*]/.test(before)) return undefined;
    return super.emStrong(source, masked, before);
  }
}

// Not by its first letter: an Arabic answer often opens with an English term.
function directionOf(text) {
  const count = (letters) => text.match(letters)?.length ?? 0;
  return count(ARABIC_LETTERS) * 3 > count(LATIN_LETTERS) ? 'rtl' : 'ltr';
}

// Unmarked, `-1/x` is drawn as `x/1-` in Arabic text.
function markFormulas(token) {
  if (token.type !== 'text' && token.type !== 'codespan') return;
  token.text = token.text.replace(UP_TO_ARABIC, (run) =>
    IS_FORMULA.test(run) ? LEFT_TO_RIGHT_MARK + run : run
  );
}

/** An answer's Markdown `tokens`, and the `direction` in which it reads. */
export function readMarkdown(text) {
  const tokenizer = new ArithmeticTokenizer();
  const tokens = Lexer.lex(text, { gfm: true, tokenizer });
  const direction = directionOf(text);
  if (direction === 'rtl') walkTokens(tokens, markFormulas);
  return { tokens, direction };
}
