import { formWith } from '../support/client.js';
import { noisyPhoto } from '../support/photos.js';
import { CIVIL_TEXT, professorReview } from '../support/reviews.js';
import { connect } from '../support/socket.js';

const PHOTO = await noisyPhoto(32).png().toBuffer();

const refused = (code) => Object.assign(new Error(code), { refusal: code });

async function call(student, ...request) {
  const { status, body } = await student.request(...request);
  if (status >= 300) throw refused(body.code);
  return body;
}

/** Until a write is acknowledged, either the old or the new value may hold. */
async function overwrite({ possible }, key, value, write) {
  possible.set(key, (possible.get(key) ?? new Set([null])).add(value));
  await write();
  possible.set(key, new Set([value]));
}

async function review({ student, random, professors, course, label }) {
  const { id } = random.pick(professors);
  const text = `${CIVIL_TEXT} Note ${label.replace(/\d/g, (digit) => 'bcdfghjlmn'[digit])}.`;
  const body = professorReview(course, {
    text,
    stars: Array.from({ length: 5 }, () => random.int(1, 5)),
  });
  await overwrite(student, id, text, () =>
    call(student, 'PUT', `/professors/${id}/review`, body)
  );
}

async function deleteReview({ student }) {
  const [own] = (await call(student, 'GET', '/me/reviews')).items;
  if (own)
    await overwrite(student, own.professorId, null, () =>
      call(student, 'DELETE', `/reviews/${own.id}`)
    );
}

async function vote({ student, random, professors }) {
  const { reviews } = await call(
    student,
    'GET',
    `/professors/${random.pick(professors).id}`
  );
  const other = random.pick(reviews.items.filter(({ mine }) => !mine));
  if (other)
    await call(
      student,
      random.pick(['PUT', 'DELETE']),
      `/reviews/${other.id}/helpful`
    );
}

async function chat({ site, student, random, label }) {
  const { live, conversationId } = student;
  if (live?.socket.readyState !== 1)
    student.live = await connect(site, student);
  const answer = await student.live.attempt(conversationId, label);
  if (answer.type === 'error') throw refused(answer.code);
  student.acknowledged.push(label);
  if (random.chance(0.3)) student.live.send({ type: 'read', conversationId });
}

const editBio = ({ student, label }) =>
  overwrite(student, 'bio', label, () =>
    call(student, 'PATCH', '/me', { bio: label })
  );

const changePhoto = ({ student }) =>
  call(student, 'POST', '/me/avatar', formWith(PHOTO));

export const WRITES = [
  review,
  review,
  deleteReview,
  vote,
  chat,
  chat,
  chat,
  editBio,
  changePhoto,
];
