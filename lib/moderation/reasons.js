/** What a report of each `kind` can be about. */
export const REPORT_TOPICS = {
  review: ['abuse', 'private', 'fake', 'wrongTarget', 'spam', 'other'],
  person: ['harassment', 'spam', 'impersonation', 'other'],
};

const SEPARATOR = ': ';

/** The topic travels as its code, so that each moderator reads it in their own language. */
export const writeReason = (topic, details) =>
  [topic, details].filter(Boolean).join(SEPARATOR);

/** The API takes any text as a reason, and one without a topic is given as it is. */
export function readReason(t, kind, reason) {
  const [topic, ...rest] = reason.split(SEPARATOR);
  if (!REPORT_TOPICS[kind].includes(topic)) return reason;
  return writeReason(
    t(`reportForm.topics.${kind}.${topic}`),
    rest.join(SEPARATOR)
  );
}
