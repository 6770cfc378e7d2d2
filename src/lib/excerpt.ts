// Cutting long text short.
import truncate from 'lodash/truncate';
import without from 'lodash/without';

/** The start of a long text, as one paragraph. */
export const excerpt = (text: string, length = 140): string =>
  truncate(text.replace(/\s*\n\s*/g, ' · '), { length, omission: '…' });

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/** Cuts each text to `length`. One that would then read like another starts where they part. */
export const cutApart = (texts: string[], length: number): string[] =>
  texts.map((text) => {
    const shared = Math.max(0, ...without(texts, text).map((other) => sharedLength(text, other)));
    if (text.length <= length || shared < length * 0.6) return excerpt(text, length);
    const wordStart = text.slice(0, shared).search(/\S{0,12}$/u);
    return excerpt(`…${text.slice(wordStart)}`, length);
  });
