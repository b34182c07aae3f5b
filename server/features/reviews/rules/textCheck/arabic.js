import { fold } from '#domain/search/fold.js';

// A short, model-written list of Standard and Gulf Arabic. Only whole words
// match: most of these roots also sit inside ordinary words, as in "عكس".

const simplify = (word) => fold(word).replace(/(.)\1{2,}/gu, '$1');
const wordsOf = (list) => new Set(list.trim().split(/\s+/).map(simplify));

const OBSCENE = wordsOf(`
  كس كسم كسمك كسمه كسختك زب زبي طيز طيزي طيزك طيزه خرا خراء شرموط شرموطة شراميط
  قحبة قحاب عاهر عاهرة منيك منيوك منيوكة متناك أنيكك ديوث عرص معرص مخنث يلعن
  يلعنك يلعنه يلعنها ملعون ملعونة ملاعين تفو
`);

const INSULTS = wordsOf(`
  غبي غبية أغبياء أغبى أحمق حمقاء حمار حمارة حمير حقير حقيرة سافل سافلة نذل
  أهبل هبلة معتوه معتوهة خسيس خسيسة حثالة
`);

// These two are ordinary in biology or of a building, and insults of a person.
const ANIMALS = wordsOf(`
  كلب كلبة كلاب حيوان حيوانة حيوانات خنزير خنزيرة قرد جحش تيس ثور بغل
`);
const SLIGHTS = wordsOf(`
  زبالة وسخ وسخة قذر قذرة متخلف متخلفة تافه تافهة واطي قواد خول
`);

const ADDRESSES = wordsOf('يا ابن بنت ولد عيال أنت أنتي');
const PERSONS = wordsOf(`
  دكتور دكتورة دكاترة أستاذ أستاذة أساتذة مدرس بروفيسور بروف معلم معلمة محاضر
  إنسان شخص واحد
`);
// As often "it" as "he" or "she".
const PRONOUNS = wordsOf('هو هي إنه إنها');
const FILLERS = wordsOf('هذا هذه هذي جدا فعلا مجرد');

// "A stupid rule" and "the doctor's voice is low" insult nobody.
const THINGS = wordsOf(`
  سؤال سؤالك أسئلة قرار نظام قانون امتحان اختبار واجب منهج كتاب مادة صوت شرح
  أسلوب مكتب خطأ
`);
// Nor do "he makes you feel stupid" and "I am not stupid".
const EXCUSES = wordsOf(`
  أنك بأنك أنني بأنني أني أننا بأننا كأنك كأننا أنهم بأنهم كأنهم نفسك نفسي لست
  لسنا ليس مو مش عنا وصفنا يعتبرنا يعاملنا يحسسك
`);

// Alex, a zebra, the Himyarites, and man as a speaking animal.
const TERMS =
  /(?<!\p{L})[وبل]?[أا]لكس(?!\p{L})|حمار (?:ال)?وحش|مملكة حمير|حيوان (?:ناطق|اجتماعي)/gu;
const CURSES =
  /(?<!\p{L})(?:لعن[ةه] الله|(?:يا ?)?(?:[اإ]بن|بنت|عيال) (?:ال)?حرام|كل زق)(?!\p{L})/gu;

const WORD = /[\p{Script=Arabic}\p{M}\u0640]+/gu;
const PREFIX = /^(?:[وف]?(?:يا|هال|[بك]?ال|لل)|و)/;

const isIn = (list, word = '') =>
  list.has(word) || list.has(word.replace(PREFIX, ''));

function isOfAPerson(word, previous, earlier) {
  if (/^و?يا/.test(word) || isIn(ADDRESSES, previous)) return true;
  if (isIn(PRONOUNS, previous)) return isIn(ANIMALS, word);
  if (!isIn(PERSONS, previous) || isIn(THINGS, earlier)) return false;
  // "أستاذ الحيوان" is a professor of zoology.
  return !word.startsWith('ال') || !PERSONS.has(previous);
}

function isAbusive(word, previous, earlier) {
  if (isIn(OBSCENE, word)) return true;
  if (isIn(INSULTS, word))
    return !isIn(EXCUSES, previous) && !isIn(THINGS, previous);
  const isDouble = isIn(ANIMALS, word) || isIn(SLIGHTS, word);
  return isDouble && isOfAPerson(word, previous, earlier);
}

export function findArabicAbuse(text) {
  const words = (text.replace(TERMS, ' ').match(WORD) ?? [])
    .map((written) => ({ written, key: simplify(written) }))
    .filter(({ key }) => !FILLERS.has(key));
  const abusive = words.filter(({ key }, at) =>
    isAbusive(key, words[at - 1]?.key, words[at - 2]?.key)
  );
  return [
    ...abusive.map(({ written }) => written),
    ...(text.match(CURSES) ?? []),
  ];
}
