// The screen behind every link between records, on whichever tab it was followed.
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, createElement } from 'react';

import { CaveDetail } from '@/features/caves/CaveDetail';
import { readingLog } from '@/features/caves/readingLog';
import { MakeDayScreen } from '@/features/makeDay/MakeDayScreen';
import { MakeDetail } from '@/features/makes/MakeDetail';
import { LotDetail } from '@/features/milk/LotDetail';
import { makeLog } from '@/features/milk/makeLog';
import { observationLog, tastingLog } from '@/features/notes/logs';
import { saltLog } from '@/features/salt/saltLog';
import { careLog, taskLog } from '@/features/tasks/logs';
import { weighingLog, wheelLog } from '@/features/wheels/logs';
import { WheelDetail } from '@/features/wheels/WheelDetail';
import { LogScreen } from '@/frames/detail/LogScreen';

import { NotFound } from './NotFound';

const DETAILS = new Map<string, ComponentType<{ id: string }>>([
  ['make', MakeDetail],
  ['day', MakeDayScreen],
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

export function RecordOrLogScreen() {
  const { kind, id, of } = useLocalSearchParams<{ kind: string; id: string; of?: string }>();
  const detail = DETAILS.get(kind);
  if (detail) return createElement(detail, { id });

  const log = LOGS.find(({ name }) => name === kind);
  const ownerKind = log?.owners.find((owner) => owner === of);
  return log && ownerKind ? <LogScreen log={log} owner={{ kind: ownerKind, id }} /> : <NotFound />;
}
