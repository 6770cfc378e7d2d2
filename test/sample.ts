// The synthetic Tomme trial: a small backup that uses every entity.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { withDefaults } from './synthetic';

export const sampleText = readFileSync(
  join(process.cwd(), 'test/fixtures/tomme-trial.json'),
  'utf8'
);

/** A fresh copy each time, free to be edited. */
export const sample = () => withDefaults(JSON.parse(sampleText).data);

const { makes, wheels, caves, milkLots } = sample();

export const IDS = {
  tommes: makes.slice(0, 3).map((make) => make.id),
  tomme: makes[0].id,
  chevre: makes[3].id,
  gouda: makes[4].id,
  wheel: wheels[0].id,
  cave: caves[0].id,
  lot: milkLots[0].id,
};
