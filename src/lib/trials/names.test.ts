import map from 'lodash/map';

import { headingsOf } from './names';

test('a heading shows what tells its make apart', () => {
  const names = [
    'Farmhouse Cheddar trial, raw milk',
    'Farmhouse Cheddar trial, pasteurised',
    'Gouda',
    'Tomme de la Vallée aux Herbes',
  ];
  const headings = headingsOf(names.map((recipeName) => ({ recipeName, date: '2027-01-05' })));
  expect(map(headings, 'name')).toEqual([
    'Farmhouse…raw milk',
    'Farmhouse…pasteurised',
    'Gouda',
    'Tomme de la Vallée…',
  ]);
});

test('makes that differ in two things keep both', () => {
  const pairs = ['raw', 'heated'].flatMap((milk) =>
    ['calf', 'plant'].map((rennet) => [milk, rennet])
  );
  const makes = pairs.map(([milk, rennet]) => ({
    recipeName: `Farmhouse Cheddar, ${milk} milk from the farm, ${rennet} rennet`,
    date: '2027-01-05',
  }));
  expect(map(headingsOf(makes), 'name')).toEqual(
    pairs.map((pair) => expect.stringMatching(pair.join('.*')))
  );
});
