import { colours } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.entries(colours))('%s mode', (_, colour) => {
  test.each(['ink', 'muted', 'cellar', 'wax'])('%s text reaches 5.5:1 on every ground', (tone) => {
    for (const ground of [colour.page, colour.card, colour.well]) {
      expect(contrast(colour[tone], ground)).toBeGreaterThanOrEqual(5.5);
    }
  });

  test.each([
    ['onFill', 'rind'],
    ['onFill', 'annatto'],
    ['onWax', 'wax'],
    ['onBar', 'bar'],
    ['muted', 'marked'],
  ])('%s on %s reaches 4.5:1', (text, ground) => {
    expect(contrast(colour[text], colour[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test('field outlines and all ten chart colours reach 3:1', () => {
    expect(new Set(colour.series).size).toBe(10);
    for (const line of [colour.fieldEdge, ...colour.series]) {
      expect(contrast(line, colour.card)).toBeGreaterThanOrEqual(3);
    }
  });
});
