// Cutting long text short.
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import without from 'lodash/without';

/** The start of a long text, as one paragraph. */
export const excerpt = (text: string, length = 140): string =>
  truncate(text.replace(/\s*\n\s*/g, ' · '), { length, omission: '…' });

/** Each with the space after it. A script without spaces falls into short runs. */
const wordsOf = (text: string): string[] => excerpt(text, Infinity).match(/\S{1,16}\s*/gu) ?? [];

function withGaps(words: string[], kept: number[]): string {
  const shown = sortBy(kept).map((at) =>
    at === words.length - 1 || kept.includes(at + 1) ? words[at] : `${words[at]?.trimEnd()}…`
  );
  return (kept.includes(0) ? '' : '…') + shown.join('');
}

/**
 * Cuts each text to about `length`, keeping the word at which it parts from each of the others, so
 * that no two read the same. What room is left goes to the words around those.
 */
export function cutApart(texts: string[], length: number): string[] {
  return texts.map((text) => {
    if (text.length <= length) return excerpt(text);
    const words = wordsOf(text);
    const partings = without(texts, text)
      .map(wordsOf)
      .map((other) => words.findIndex((word, at) => word.trim() !== other[at]?.trim()));
    const kept = uniq(without(partings, -1));
    if (kept.length === 0) kept.push(0);

    const fits = (at: number) =>
      at in words && !kept.includes(at) && withGaps(words, [...kept, at]).length <= length;
    for (const step of [1, -1]) for (const at of kept) if (fits(at + step)) kept.push(at + step);
    return withGaps(words, kept);
  });
}
