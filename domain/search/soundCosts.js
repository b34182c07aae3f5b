// What it costs to hear one sound as another, or to leave one out, where a typing slip
// costs 1. The symbols are those of pronounce.js.

// In "abc:xy", each sound on the left may stand for each on the right.
const SWAPS = [
  // Latin vowels
  [0.05, 'a:A i:I u:U e:E h:H'],
  [0.1, 'o:uU y:iI'],
  [0.15, 'e:i w:uU'],
  [0.2, 'eE:aIy E:i w:o'],
  [0.3, 'A:eE'],
  [0.45, 'aA:iouU e:ouU'],
  [0.6, 'iI:ouU a:Iy'],
  // Latin consonants
  [0.05, 'k:Q s:c'],
  [0.1, 'q:kQ S:C'],
  [0.15, 'g:j d:D t:T v:w D:zT'],
  [0.25, 'g:qG s:zT k:KC Q:C q:G j:Z z:Z K:C'],
  [0.35, 'b:p f:v d:z c:CjzQk K:hHq T:zd j:y Q:js'],
  [0.5, 's:SC d:t g:kQ j:CS q:C'],
  [0.7, 'm:n b:v'],
  // Arabic letters that dialects and typists confuse
  [0.05, 'ا:أإآ أ:إ ه:ة ي:ى'],
  [0.2, 'ض:ظ ا:ةى ش:چ'],
  [0.35, 'ذ:زدظ ث:ست ت:طة س:صز ج:غقچ ق:كغ ة:ى ء:ي'],
  [0.5, 'ح:هة ع:أ د:ض ز:ظ ك:غج ف:و'],
  // Across scripts: consonants
  [0, 'b:ب t:تط T:ث j:ج h:حه K:خ d:دض D:ذضظ r:ر z:ز s:سص S:ش G:غ f:ف q:ق'],
  [0, 'kQ:ك l:ل m:م n:ن w:و y:يى H:حهة C:چ c:س'],
  [0.04, 'p:ب v:ف g:جغ C:ش z:ظ'],
  [0.1, 'k:ق g:ق z:ذض T:ذظتط D:د v:و C:ك Z:جزچ q:ك Q:ق'],
  [0.2, 's:ثز d:ذظ t:ث C:خ c:جچصث G:قج K:ك S:چ g:ك j:ي q:غچ'],
  [0.35, 's:ش Q:جچشس c:شكز j:خهغ h:خ k:خ t:ة w:ف z:سص K:ح'],
  [0.5, 't:دشچ d:ت p:ف b:ف v:ب G:ف'],
  // Across scripts: vowels
  [0, 'aA:اآ iI:يى uUo:و A:ع'],
  [0.03, 'aAeiIouU:أإ a:عةء'],
  [0.08, 'eiIouU:ع eE:يىةء A:ة'],
  [0.15, 'aA:ى y:عء'],
  [0.3, 'eEou:اآ'],
  [0.45, 'a:ي e:و i:ا u:ي'],
];

// The cost of leaving a sound out at the [start, middle, end] of a word.
const SKIPS_IN_ONE_SCRIPT = [
  ['ae', [0.5, 0.25, 0.6]],
  ['iou', [0.5, 0.35, 0.7]],
  ['AIU', [0.7, 0.55, 0.8]],
  ['E', [0.15, 0.15, 0.15]],
  ['y', [0.7, 0.35, 0.5]],
  ['w', [0.8, 0.45, 0.4]],
  ['h', [0.8, 0.55, 0.5]],
  ['H', [0.1, 0.1, 0.08]],
  ['اأإآ', [0.5, 0.5, 0.7]],
  ['ويىة', [0.9, 0.75, 0.8]],
  ['ء', [0.1, 0.1, 0.1]],
];

// Arabic writes long vowels, and any vowel at either end of a word, but no other.
const SKIPS_ACROSS_SCRIPTS = [
  ['ae', [0.5, 0.02, 0.6]],
  ['ou', [0.4, 0.05, 0.6]],
  ['i', [0.5, 0.07, 0.7]],
  ['A', [0.5, 0.15, 0.6]],
  ['U', [0.5, 0.25, 0.7]],
  ['I', [0.6, 0.5, 0.7]],
  ['E', [0.04, 0.04, 0.04]],
  ['yw', [0.7, 0.45, 0.3]],
  ['h', [0.7, 0.55, 0.5]],
  ['H', [0.05, 0.05, 0.25]],
  ['stdg', [1, 0.85, 0.6]],
  ['ا', [0.45, 0.45, 0.55]],
  ['أ', [0.35, 0.35, 0.35]],
  ['إءآ', [0.05, 0.1, 0.05]],
  ['ع', [0.3, 0.1, 0.1]],
  ['وي', [0.8, 0.45, 0.5]],
  ['ىة', [0.6, 0.6, 0.6]],
];

const SOUNDS = 256;

/** A sound's place in the tables: ASCII, then the Arabic block. */
export function soundAt(sounds, position) {
  const code = sounds.charCodeAt(position);
  return code < 128 ? code : 128 + (code % 128);
}

const indexes = (sounds) => [...sounds].map((sound) => soundAt(sound, 0));

function swapTable() {
  const table = Array.from({ length: SOUNDS }, (_, sound) =>
    new Float32Array(SOUNDS).fill(1).fill(0, sound, sound + 1)
  );
  for (const [cost, pairs] of SWAPS) {
    for (const pair of pairs.split(' ')) {
      const [left, right] = pair.split(':').map(indexes);
      for (const a of left) {
        for (const b of right) {
          table[a][b] = table[b][a] = Math.min(table[a][b], cost);
        }
      }
    }
  }
  return table;
}

function skipTable(rows) {
  const table = [0, 1, 2].map(() => new Float32Array(SOUNDS).fill(1));
  for (const [sounds, costs] of rows) {
    for (const sound of indexes(sounds)) {
      costs.forEach((cost, place) => (table[place][sound] = cost));
    }
  }
  return table;
}

export const SWAP = swapTable();
export const SKIP_IN_ONE_SCRIPT = skipTable(SKIPS_IN_ONE_SCRIPT);
export const SKIP_ACROSS_SCRIPTS = skipTable(SKIPS_ACROSS_SCRIPTS);
