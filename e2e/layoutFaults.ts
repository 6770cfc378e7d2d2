// Checks of a drawn screen. Each runs in the page, so it can use nothing outside itself.

/** Gives what sticks out sideways, and what is too small to tap. */
export function layoutFaults() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const named = (element) =>
    (element.getAttribute('aria-label') ?? element.textContent).slice(0, 40);
  const slidesSideways = (element) =>
    element &&
    (['auto', 'clip'].includes(getComputedStyle(element).overflowX) ||
      slidesSideways(element.parentElement));

  const controls =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';
  const small = [...document.querySelectorAll(controls)].filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return isShown(element) && Math.min(width, height) < 47.99;
  });
  const outside = [...document.querySelectorAll(`[dir=auto], ${controls}`)].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && isShown(element) && !slidesSideways(element);
  });
  return [
    ...(document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : []),
    ...small.map((element) => `under 48 pt: ${named(element)}`),
    ...outside.map((element) => `sticks out: ${named(element)}`),
  ];
}

/** Gives text that is cut off, lies over other text, or breaks inside a word or before a unit. */
export function textFaults() {
  // Record ids and the sweep's nonsense names are no words, and a phone is too narrow for them.
  const NO_WORD = /\S{21,}|W{9,}/g;
  // A name this long may end in an ellipsis.
  const LONG_NAME = 40;
  const SLACK = 1.5;
  const faults = [];
  const front = [...document.querySelectorAll('dialog[open]')].at(-1) ?? document.body;

  const linesOf = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A typeface's box is taller than its letters.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height / 5, width, height * 0.6));
  };
  const shared = (a, b) => {
    const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
    const [right, bottom] = [Math.min(a.right, b.right), Math.min(a.bottom, b.bottom)];
    return new DOMRect(x, y, Math.max(0, right - x), Math.max(0, bottom - y));
  };
  /** What the element scrolls in, and the boxes inside that which cut off their content. */
  const framesOf = (element) => {
    const cutters = [];
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflow } = getComputedStyle(frame);
      if (/auto|scroll|clip/.test(overflow)) return { scroller: frame, cutters };
      if (overflow === 'hidden') cutters.push(frame);
    }
    return { scroller: null, cutters };
  };

  const drawn = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const { parentElement: element, textContent: text } = node;
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    if (element.closest('[aria-hidden=true], textarea')) continue;

    const { scroller, cutters } = framesOf(element);
    const edges = cutters.map((cutter) => cutter.getBoundingClientRect());
    const mayBeCut = cutters[0] === element && text.length >= LONG_NAME;
    const isNoWord = (at) =>
      [...text.matchAll(NO_WORD)].some(
        ({ 0: run, index }) => at >= index && at < index + run.length
      );
    // A line may end at a space, a dash, a slash or an ellipsis, but not between a number and its unit.
    const words = text.matchAll(/[^ \n/…–-]+(?:(?<=\d) (?:%|°C|(?:m?L|k?g|min)\b))?/g);
    for (const { 0: word, index } of words) {
      const lines = linesOf(node, index, index + word.length);
      if (!isNoWord(index) && lines.some(({ y }) => y > lines[0].bottom))
        faults.push(`broken: ${word}`);
      for (const line of lines) {
        const box = edges.reduce(shared, line);
        if (!mayBeCut && Math.max(line.width - box.width, line.height - box.height) > SLACK)
          faults.push(`clipped: ${text.slice(0, LONG_NAME)}`);
        drawn.push({ word, node, scroller, box });
      }
    }
  }

  // What scrolls may pass under what does not.
  drawn.forEach((one, index) => {
    for (const other of drawn.slice(0, index)) {
      if (one.node === other.node || one.scroller !== other.scroller) continue;
      if (one.box.y > other.box.bottom) continue;
      const { width, height } = shared(one.box, other.box);
      if (Math.min(width, height) > SLACK) faults.push(`overlap: ${other.word} and ${one.word}`);
    }
  });
  return [...new Set(faults)];
}
