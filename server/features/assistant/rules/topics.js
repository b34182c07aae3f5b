import * as z from 'zod';
import { MAX_TOPIC_LENGTH, MAX_TOPICS } from '#domain/studyPlans.js';
import { isStorable, truncate } from '#domain/text.js';
import { listEnrolledCourses } from '#server/features/accounts/queries/enrolments.js';
import { findUser } from '#server/features/accounts/queries/users.js';
import { found } from '#server/support/errors.js';
import { modelFailure } from './model/failures.js';
import { topicsPrompt } from './model/prompts.js';

const FEWEST = 6;
const MOST = 16;
const TOPICS_TOKENS = 2000;

const wanted = (count) =>
  z.toJSONSchema(
    z.object({
      topics: z
        .array(z.string().min(1).max(MAX_TOPIC_LENGTH))
        .min(1)
        .max(count),
    })
  );

// Not every model server enforces a schema, so an answer is tidied rather than trusted.
const given = z.object({ topics: z.array(z.string()) });

function readTopics(text) {
  try {
    const topics = given
      .parse(JSON.parse(text.replace(/^```(json)?|```$/g, '')))
      .topics.map((topic) =>
        truncate(topic.replace(/\s+/g, ' ').trim(), MAX_TOPIC_LENGTH)
      )
      .filter((topic) => topic && isStorable(topic));
    return [...new Set(topics)].slice(0, MAX_TOPICS);
  } catch {
    return [];
  }
}

export async function suggestTopics(
  { db },
  { userId, course, weekCount },
  ask
) {
  const count = Math.min(MOST, Math.max(FEWEST, weekCount * 2));
  const { language } = found(await findUser(db, userId));
  const courses = await listEnrolledCourses(db, userId);
  const { text } = await ask({
    messages: topicsPrompt({ courses, course, count, language }),
    maxTokens: TOPICS_TOKENS,
    schema: wanted(count),
  });
  const topics = readTopics(text);
  if (topics.length === 0) throw modelFailure('assistant_failed');
  return topics;
}
