import { newId } from './ids';

test('ids are made with no global crypto, as on a phone', () => {
  expect(globalThis).not.toHaveProperty('crypto');
  const ids = Array.from({ length: 100 }, newId);
  expect(new Set(ids).size).toBe(100);
  expect(ids.filter((id) => !/^[\w-]{21}$/.test(id))).toEqual([]);
});
