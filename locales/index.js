import baseEn from './parts/base.en.json';
import baseAr from './parts/base.ar.json';
import accountsEn from './parts/accounts.en.json';
import accountsAr from './parts/accounts.ar.json';
import searchEn from './parts/search.en.json';
import searchAr from './parts/search.ar.json';
import catalogEn from './parts/catalog.en.json';
import catalogAr from './parts/catalog.ar.json';
import reviewsEn from './parts/reviews.en.json';
import reviewsAr from './parts/reviews.ar.json';
import moderationEn from './parts/moderation.en.json';
import moderationAr from './parts/moderation.ar.json';
import messagingEn from './parts/messaging.en.json';
import messagingAr from './parts/messaging.ar.json';
import connectionsEn from './parts/connections.en.json';
import connectionsAr from './parts/connections.ar.json';
import tutoringEn from './parts/tutoring.en.json';
import tutoringAr from './parts/tutoring.ar.json';
import recordingsEn from './parts/recordings.en.json';
import recordingsAr from './parts/recordings.ar.json';
import billingEn from './parts/billing.en.json';
import billingAr from './parts/billing.ar.json';
import assistantEn from './parts/assistant.en.json';
import assistantAr from './parts/assistant.ar.json';

function merge(target, source) {
  for (const [key, value] of Object.entries(source)) {
    target[key] =
      typeof value === 'string' ? value : merge(target[key] ?? {}, value);
  }
  return target;
}

export const en = [
  baseEn,
  accountsEn,
  searchEn,
  catalogEn,
  reviewsEn,
  moderationEn,
  messagingEn,
  connectionsEn,
  tutoringEn,
  recordingsEn,
  billingEn,
  assistantEn,
].reduce(merge, {});
export const ar = [
  baseAr,
  accountsAr,
  searchAr,
  catalogAr,
  reviewsAr,
  moderationAr,
  messagingAr,
  connectionsAr,
  tutoringAr,
  recordingsAr,
  billingAr,
  assistantAr,
].reduce(merge, {});
