import { backup } from './backup';
import { care } from './care';
import { changes } from './changes';
import { cheese } from './cheese';
import { common } from './common';
import { makeDay } from './makeDay';
import { problems } from './problems';
import { trials } from './trials';
import { vocabulary } from './vocabulary';

export const en = {
  ...common,
  ...vocabulary,
  ...cheese,
  ...care,
  ...changes,
  problems,
  makeDay,
  trials,
  backup,
};
