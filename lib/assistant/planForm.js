import * as z from 'zod';
import { refuse } from '@/domain/fields';
import { planSchema } from '@/domain/studyPlans';
import { typedNumber } from '@/lib/typedNumber';

const { hoursPerWeek, topics } = planSchema.shape;

function readTopicLines(typed, payload) {
  const { data } = topics.safeParse(
    typed.split('\n').filter((line) => line.trim())
  );
  if (!data) refuse(payload, 'topic_list');
  return data;
}

/** The server's rules, for hours and topics as they are typed. */
export const planFormSchema = planSchema.extend({
  hoursPerWeek: typedNumber(hoursPerWeek),
  topics: z.string().transform(readTopicLines),
});
