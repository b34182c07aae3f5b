import { fold } from '#domain/search/fold.js';

// A short, model-written list of Standard and Gulf Arabic. Only whole words
// match: most of these roots also sit inside ordinary words, as in "عكس".

const simplify = (word) => fold(word).replace(/(.)\1{2,}/gu, '$1');
const wordsOf = (list) => new Set(list.trim().split(/\s+/).map(simplify));

const OBSCENE = wordsOf(`
  كس كسمك كسمه كسختك زب طيز خرا خراء شرموط شرموطة شراميط قحبة قحاب عاهر عاهرة
  منيوك منيوكة متناك ديوث عرص معرص مخنث يلعن يلعنك يلعنه يلعنها ملعون ملعونة
`);

const INSULTS = wordsOf(`
  غبي غبية أغبياء أحمق حمقاء حمار حمارة حمير حقير حقيرة سافل سافلة نذل
  أهبل معتوه معتوهة خسيس خسيسة حثالة
`);

// Ordinary in a biology course or of a building, and insults of a person.
const INSULTS_OF_A_PERSON = wordsOf(`
  كلب كلبة كلاب حيوان حيوانة خنزير خنزيرة قرد جحش تيس زبالة وسخ وسخة قذر قذرة
  متخلف متخلفة تافه تافهة ثور بغل واطي
`);

const PERSONS = wordsOf(`
  يا ابن بنت ولد هو هي إنه إنها أنت واحد دكتور دكتورة أستاذ أستاذة مدرس
  بروفيسور بروف معلم معلمة محاضر إنسان شخص
`);

// "There is no stupid question" and "he makes you feel stupid" insult nobody.
const EXCUSES = wordsOf(`
  سؤال سؤالك أسئلة أنك بأنك أنني بأنني أني أننا بأننا كأنك كأننا
`);

const WORD = /[\p{Script=Arabic}\p{M}\u0640]+/gu;
const PREFIX = /^(?:و?(?:يا|هال|ال)|و)/;

const isIn = (list, word) =>
  list.has(word) || list.has(word.replace(PREFIX, ''));

function isAbusive(word, previous) {
  if (isIn(OBSCENE, word)) return true;
  if (isIn(INSULTS, word)) return !isIn(EXCUSES, previous);
  if (!isIn(INSULTS_OF_A_PERSON, word)) return false;
  return /^و?يا/.test(word) || isIn(PERSONS, previous);
}

export function findArabicAbuse(text) {
  const written = text.match(WORD) ?? [];
  const words = written.map(simplify);
  return written.filter((_, index) =>
    isAbusive(words[index], words[index - 1] ?? '')
  );
}
