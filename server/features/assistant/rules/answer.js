import { truncate } from '#domain/text.js';
import { insertRows } from '#server/db/insertRows.js';
import { transaction } from '#server/db/transaction.js';
import { listEnrolledCourses } from '#server/features/accounts/queries/enrolments.js';
import { found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import {
  extendThread,
  findThread,
  listMessages,
  updateThread,
} from '../queries/threads.js';
import { readAllowance } from './allowance.js';
import { consultModel } from './model/consult.js';
import { modelFailure } from './model/failures.js';
import { ANSWER_TOKENS, chatPrompt, mostTokens } from './model/prompts.js';
import { presentMessage } from './present.js';

const MOST_HISTORY = 40;
const TITLE_LENGTH = 80;

async function askInThread({ db }, thread, question, ask) {
  const messages = chatPrompt({
    courses: await listEnrolledCourses(db, thread.userId),
    course: thread.courseId && {
      code: thread.courseCode,
      title: thread.courseTitle,
    },
    history: await listMessages(db, thread.id, {
      after: thread.historyFrom,
      limit: MOST_HISTORY,
    }),
    question,
  });
  try {
    return await ask({ messages, maxTokens: ANSWER_TOKENS });
  } catch (error) {
    const hadHistory = messages.some(({ role }) => role === 'assistant');
    if (error.code !== 'assistant_overflow' || !hadHistory) throw error;
    // This model's context is smaller than usual. Without a cut the thread would be stuck.
    await updateThread(db, thread.userId, thread.id, {
      historyFrom: thread.messageCount,
    });
    throw modelFailure('assistant_history_dropped');
  }
}

/** Stores a question only with its answer, so a failure leaves the thread as it was. */
const storeExchange = (context, threadId, question, answer) =>
  transaction(context, async ({ db, clock }) => {
    const createdAt = clock.now();
    const title = truncate(question.replace(/\s+/g, ' '), TITLE_LENGTH);
    const { messageCount } = found(
      await extendThread(db, threadId, { title, updatedAt: createdAt })
    );
    const toRow = (role, position, { text, tokens }) => ({
      id: newId(),
      threadId,
      position,
      role,
      text,
      tokens:
        Number.isInteger(tokens) && tokens > 0
          ? Math.min(tokens, mostTokens(text))
          : mostTokens(text),
      createdAt,
    });
    const rows = [
      toRow('user', messageCount - 1, { text: question }),
      toRow('assistant', messageCount, answer),
    ];
    await insertRows(db, 'aiMessages', rows);
    return rows.map(presentMessage);
  });

export async function answerQuestion(context, user, threadId, { text }) {
  const thread = found(await findThread(context.db, user.id, threadId));
  const [question, answer] = await consultModel(context, user, async (ask) =>
    storeExchange(
      context,
      threadId,
      text,
      await askInThread(context, thread, text, ask)
    )
  );
  return { ...answer, question, allowance: await readAllowance(context, user) };
}
