// Every test starts in English and UTC, and property tests always draw the same cases.
import * as fc from 'fast-check';

import { setRegion } from '@/i18n/region';

import { ENGLISH } from './regions';

fc.configureGlobal({ seed: 20270106 });

beforeEach(() => setRegion(ENGLISH));
