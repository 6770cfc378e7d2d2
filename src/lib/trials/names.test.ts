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
    '…raw milk',
    '…pasteurised',
    'Gouda',
    'Tomme de la Vallée au…',
  ]);
});
