import { MINUTE } from '#domain/time.js';
import { copyUniversity, moveSubjects } from './queries/tutors.js';
import { bookingRoutes } from './routes/bookings.js';
import { ownTutoringRoutes } from './routes/ownTutoring.js';
import { tutorRoutes } from './routes/tutors.js';
import { verificationRoutes } from './routes/verification.js';
import { callOff, settleDueBookings } from './rules/endings.js';
import { eraseTutoring, exportTutoring } from './rules/ownData.js';

export default {
  routes: [tutorRoutes, ownTutoringRoutes, bookingRoutes, verificationRoutes],
  hooks: {
    'account.deleting': eraseTutoring,
    'account.exporting': exportTutoring,
    'course.merging': ({ db }, merge) => moveSubjects(db, merge),
    'profile.saved': ({ db }, user) => copyUniversity(db, user),
    'user.blocking': (tx, { userId, blockedId }) =>
      callOff(tx, userId, ({ otherId }) => otherId === blockedId),
    'user.suspending': (tx, { userId }) => callOff(tx, userId),
  },
  jobs: [{ every: MINUTE, run: settleDueBookings }],
};
