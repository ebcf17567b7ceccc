import { once, orderBy, range } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';
import { PARTS_VOCABULARY } from './partsVocabulary.js';
import { toSearchWords } from './searchWords.js';

const MAX_PHRASE_WORD_COUNT = 3;

const listVocabulary = once(() =>
  PARTS_VOCABULARY.flatMap(({ categories, terms }) =>
    terms.map((term) => ({ term, categories, key: toSearchWords(term).join('') })),
  ),
);

/** Returns each run of adjacent words, joined, so that "air line" and "airline" are equal. */
const listPhrases = (words) =>
  words.flatMap((_word, start) =>
    range(start, Math.min(words.length, start + MAX_PHRASE_WORD_COUNT)).map((end) =>
      words.slice(start, end + 1).join(''),
    ),
  );

function getAllowedTypoCount(key) {
  if (key.length < 4) return 0;
  return key.length < 8 ? 1 : 2;
}

const sortLetters = (text) => [...text].sort().join('');

/** Two swapped letters count as one typo. */
function countTypos(phrase, key) {
  const editCount = getEditDistance(phrase, key);
  return editCount === 2 && sortLetters(phrase) === sortLetters(key) ? 1 : editCount;
}

/** Returns the `{ term, categories }` that best fits `text`, or undefined. */
export function interpretPartsTerm(text) {
  const matches = listPhrases(toSearchWords(text)).flatMap((phrase) =>
    listVocabulary()
      // The first letter is rarely the slip, and "fire" must not be read as "tire".
      .filter(({ key }) => key[0] === phrase[0])
      .map((entry) => ({ ...entry, typoCount: countTypos(phrase, entry.key) }))
      .filter(({ key, typoCount }) => typoCount <= getAllowedTypoCount(key)),
  );
  const getScore = ({ key, typoCount }) => key.length - 2 * typoCount;
  return orderBy(matches, [getScore, 'typoCount'], ['desc', 'asc'])[0];
}
