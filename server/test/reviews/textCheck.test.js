import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findProblems } from '#server/features/reviews/rules/textCheck.js';

const CIVIL = [
  'The assessment in this class was unfair and the lectures were dull.',
  'Worst professor I have had. Rude, lazy, arrogant and useless at explaining. Avoid!',
  'Dr Dick Cummings, Dr Hancock, Dr Nasser and Dr Shitole share the analysis class.',
  'Dickinson, Dickson, Cockburn, Cocker, Babcock, Hitchcock, Van Dyke, Fagan, Fagin, Wanke, Hooker.',
  'Assad, Assaf, Asser, Hassan, Bassam, Anas, Manal, Abo Bakr, Abeed, Shital, Harshit, Dikshit, Akshita.',
  'Professors Fu, Fukuda, Yamashita, Bich Ngoc, Titus, Turdiev, Pissarides, Kuntz and Fick.',
  'He studied in Scunthorpe, Essex, Penistone, Niger, Nigeria and Montenegro.',
  'Pass the assignment, assume nothing, and assess the assets. A classic bass passage.',
  'She graduated magna cum laude, and my cum GPA fell.',
  'We covered sex differences, the anal canal, rape law, semen analysis and ABO groups.',
  'Flame retardant, retardation, the cockpit, cocktail, a chink in the armour, tit for tat.',
  'Every table needs a PK and an FK. The pen is mightier. Therapist and grape.',
  'There are no stupid questions, but he makes you feel like an idiot.',
  'He called us idiots in front of the class, and the rule was dumb.',
  'ASS 101, ANAL 201, MTH-110, CSC 455 and room A55 in 2023-2024, 2024/2025.',
  'I got 85/100, 92.5% and 455 of 500. The marks were 50 55 60 70 85 90 95 100.',
  'Classes run 08:00-09:30 from 05.09.2024 10 weeks, and again 04-01-2025 10 weeks.',
  'Fees are 52,500 AED, or 1050000000 in old money. ISBN 978-0-13-468599-1. GPA 3.0512345678.',
  'He is in @ 8.am, quiz @10.30, look at lecture.notes, and **read** them. A+ 100!',
  'Grades were A B C D F, e.g. a B.Sc. at the U.A.E. campus.',
  'الدكتور شرحه ممل والامتحانات صعبة جداً وغير عادلة، لا أنصح به أبداً',
  'عكس المتوقع، كسب احترامنا وكسر الروتين في الكسور والتكسير والمكسيك والبكسل',
  'درسنا الزبدة والزبون والحزب والخرائط والخراب والاستخراج، وأخرى وآخراً',
  'مادة علم الحيوان فيها تشريح كلب وقرد، ونظرية الثورة، والمختبر وسخ',
  'لا يوجد سؤال غبي عنده، لكنه يشعرك أنك غبي إذا تغيبت',
  'الدكتورة زبيدة الكلباني والأستاذ الحميري من كلباء، والتحقير ممنوع',
  'He is not an idiot, and the notes are idiot-proof. We read The Idiot.',
  'The Ass. Prof. marked Ass. 2 and Ass 3 late. Don’t kill yourself studying.',
  'Labs cover pond scum, a finger prick, dykes and the retarded potential.',
  'The grading of this professor is stupid, and the exam by Dr Omar was garbage.',
  'She is a dog lover, and the curve will screw you over. Marks: 0 5 10 15 20 25.',
  'صوت الدكتور واطي، والمادة هي تافهة، وهذا قرار غبي',
  'الدكتور ألكس أستاذ الحيوان، ودرسنا حمار الوحش وأن الإنسان حيوان ناطق',
  'أنا مو غبي، لكن تحس نفسك غبي، وقد وصفنا بالأغبياء',
  'El doctor shar7o mumil wel emte7an sa3b wayed, ma anse7 feeh abadan.',
  'So2al ghabi bas ana mish ghabi, w y7assesak enak ghabi.',
  'Dr Kalb, Doktor Kalb, Dr Al Ghabi, Dr Khara, Kusuma, Manyok, Zubi, Khawla and Hamar teach in Kalba.',
  'We read Ibn al-Kalbi and Kitab al-Hayawan, and darasna 3ilm el 7ayawan.',
  'See ya later: 3 ars poetica essays, 7 March, 5 areas, 7mar2025.pdf, ya3ni 3adi.',
  'حصلت على ٨٥/١٠٠ في عام ٢٠٢٤-٢٠٢٥',
];

const REFUSED = {
  abuse: [
    ['This fucking class is bullshit.', 'fucking', 'bullshit'],
    ['What an ASSHOLE, a real b1tch!', 'ASSHOLE', 'b1tch'],
    ['sh!t lectures, f*ck this, fuuuuckkk', 'sh!t', 'f*ck', 'fuuuuckkk'],
    ['A shitty course by a motherfucker.', 'shitty', 'motherfucker'],
    ['He is a Dick and a dickhead and a retard.', 'Dick', 'dickhead', 'retard'],
    ['Just f u c k off, you bastard.', 'bastard', 'f u c k'],
    ['ｆｕｃｋ and sh\u200bit', 'fuck', 'shit'],
    ['This professor is an idiot and a moron.', 'idiot', 'moron'],
    ['A faggot, a fucktard.', 'faggot', 'fucktard'],
    ['Honestly he is so stupid.', 'he is so stupid'],
    ['f**k this sh*t, f*** it', 'f**k', 'sh*t', 'f***'],
    ['Dr. Omar Veltri is a loser.', 'Dr. Omar Veltri is a loser'],
    ['An id1ot, a stupid old man.', 'id1ot', 'stupid old man'],
    ['Go to hell. I hope he dies.', 'Go to hell', 'hope he dies'],
    ['Just kill yourself, ya 7mar.', 'kill yourself', '7mar'],
    ['Hal doctor 7mar w ghabi, wallah 7aqeer', '7mar', 'ghabi', '7aqeer'],
    ['kos omak ya sharmoota', 'kos omak', 'sharmoota'],
    [
      'Allah yel3ano, ibn el kalb, shar7o 5ara',
      'yel3ano',
      'ibn el kalb',
      '5ara',
    ],
    ['el daktoor hatha 7ayawan, ya Kalb ya hmar', '7ayawan', 'Kalb', 'hmar'],
    ['inta wa7ed zbala, kol khara', 'kol khara', 'zbala'],
    ['الدكتور هذا حيوان ويشرح كالحمار', 'حيوان', 'كالحمار'],
    ['الدكاترة كلاب، لعنة الله عليهم', 'كلاب', 'لعنة الله'],
    ['أغبى دكتور، ابن حرام', 'أغبى', 'ابن حرام'],
    ['هذا الدكتور حمار وغبي', 'حمار', 'وغبي'],
    ['يا كلب يا ابن الكلب', 'كلب', 'الكلب'],
    ['الدكتور حيوان، غَبِيّ وحـــقير', 'حيوان', 'غَبِيّ', 'وحـــقير'],
    ['شرحه خرااا', 'خرااا'],
  ],
  phone: [
    ...[
      '0501234567',
      '050 123 4567',
      '050-123-45-67',
      '+971 50 123 4567',
      '00971501234567',
      '971501234567',
      '04 123 4567',
      '+44 20 7946 0958',
      '50 123 4567',
      '050 - 123 - 4567',
      '055/1234567',
      '0 5 0 1 2 3 4 5 6 7',
      '+971 (0)50 123 4567',
    ].map((number) => [`Call him on ${number}.`, number]),
    ['رقمه ٠٥٠١٢٣٤٥٦٧', '0501234567'],
  ],
  email: [
    'a.b+c@uni.ac.ae',
    'omar @ example.com',
    'omar@gmail',
    'omar @ gmail.com',
    'omar(at)example(dot)com',
    'omar at example dot com',
  ].map((address) => [`Write to ${address}.`, address]),
};

test('civil criticism and ordinary names, words and numbers pass', () => {
  assert.deepEqual(CIVIL.flatMap(findProblems), []);
});

for (const [kind, cases] of Object.entries(REFUSED)) {
  test(`${kind} is found, with the words concerned`, () => {
    assert.deepEqual(
      cases.map(([text]) => findProblems(text)),
      cases.map(([, ...words]) => [{ kind, words }])
    );
  });
}
