// The smallest context that llama.cpp and Ollama give by default.
const CONTEXT_TOKENS = 4096;
const TOKENS_PER_TURN = 12;
export const ANSWER_TOKENS = 800;

/** No tokenizer makes more tokens of a text than it has bytes. */
export const mostTokens = (text) => Buffer.byteLength(text);

const nameCourse = ({ code, title }) => `${title} (${code})`;

const describeStudent = (courses) =>
  courses.length > 0
    ? `The student takes: ${courses.map(nameCourse).join('; ')}.`
    : '';

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

/** The latest whole exchanges that fit, oldest first. `history` is newest first. */
function fitHistory(history, room) {
  let spent = 0;
  const fitting = history.filter(
    ({ tokens }) => (spent += tokens + TOKENS_PER_TURN) <= room
  );
  if (fitting.at(-1)?.role === 'assistant') fitting.pop();
  return fitting.reverse().map(({ role, text }) => ({ role, content: text }));
}

export function chatPrompt({ courses, course, history, question }) {
  const instructions = joinLines(
    'You are Hakeem, a study assistant for university students in the UAE.',
    'Explain briefly, step by step, in the language of the question. Use simple Markdown, no LaTeX. Say so when you are unsure.',
    describeStudent(courses),
    course && `This conversation is about ${nameCourse(course)}.`
  );
  const room =
    CONTEXT_TOKENS -
    ANSWER_TOKENS -
    mostTokens(instructions + question) -
    3 * TOKENS_PER_TURN;
  return [
    { role: 'system', content: instructions },
    ...fitHistory(history, room),
    { role: 'user', content: question },
  ];
}

export const topicsPrompt = ({ courses, course, count, language }) => [
  {
    role: 'system',
    content: joinLines(
      'You plan exam revision for a university student. Answer as JSON: {"topics": ["…"]}.',
      describeStudent(courses)
    ),
  },
  {
    role: 'user',
    content: `List ${count} short topics to revise for ${nameCourse(course)}, in teaching order, in ${language === 'ar' ? 'Arabic' : 'English'}.`,
  },
];
