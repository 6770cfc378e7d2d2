// The screen behind every link between records, on whichever tab it was followed.
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, createElement } from 'react';

import { CaveDetail } from '../caves/CaveDetail';
import { readingLog } from '../caves/readingLog';
import { MakeDetail } from '../makes/MakeDetail';
import { makeLog } from '../makes/makeLog';
import { LotDetail } from '../milk/LotDetail';
import { observationLog, tastingLog } from '../notes/logs';
import { saltLog } from '../salt/saltLog';
import { NotFound } from '../shell/NotFound';
import { careLog, taskLog } from '../tasks/logs';
import { weighingLog, wheelLog } from '../wheels/logs';
import { WheelDetail } from '../wheels/WheelDetail';
import { LogScreen } from './LogScreen';

const DETAILS = new Map<string, ComponentType<{ id: string }>>([
  ['make', MakeDetail],
  ['wheel', WheelDetail],
  ['lot', LotDetail],
  ['cave', CaveDetail],
]);

const LOGS = [
  makeLog,
  wheelLog,
  weighingLog,
  readingLog,
  careLog,
  taskLog,
  saltLog,
  observationLog,
  tastingLog,
];

export function Linked() {
  const { kind, id, of } = useLocalSearchParams<{ kind: string; id: string; of?: string }>();
  const detail = DETAILS.get(kind);
  if (detail) return createElement(detail, { id });

  const log = LOGS.find(({ name }) => name === kind);
  const ownerKind = log?.owners.find((owner) => owner === of);
  return log && ownerKind ? <LogScreen log={log} owner={{ kind: ownerKind, id }} /> : <NotFound />;
}
