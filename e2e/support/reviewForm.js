export const PROFESSOR_CRITERIA = [
  'Teaching quality',
  'Grading fairness',
  'Communication',
  'Difficulty',
  'Workload',
];
export const UNIVERSITY_CRITERIA = [
  'Reputation',
  'Social life',
  'Clubs',
  'WiFi',
  'Cost value',
];

export const MY_TEXT =
  'Patient in office hours, and every exam matched the lectures.';

export const star = (page, criterion, stars) =>
  page
    .getByRole('radiogroup', { name: criterion })
    .getByRole('radio')
    .nth(stars - 1);

export const reviewText = (page) =>
  page.getByRole('textbox', { name: 'Your review' });

export async function giveStars(page, criteria, stars) {
  for (const [index, criterion] of criteria.entries())
    await star(page, criterion, stars[index]).click();
}

export async function fillProfessorReview(page, text, stars = [5, 4, 3, 2, 1]) {
  await giveStars(page, PROFESSOR_CRITERIA, stars);
  await page.getByRole('radio', { name: 'Yes' }).click();
  await reviewText(page).fill(text);
}

export const reviewsInOrder = (page) =>
  page.getByRole('article').allTextContents();
