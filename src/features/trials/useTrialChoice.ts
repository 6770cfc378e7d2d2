// What is being compared lives in the address, so it survives a reload and can be linked to.
import { router, useLocalSearchParams } from 'expo-router';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import { useState } from 'react';

import { TRIAL_SIZE } from '@/lib/trials/comparison';
import { readAge } from '@/lib/trials/sameAge';

export const VIEWS = ['all', 'differences'] as const;

export function useTrialChoice() {
  const params = useLocalSearchParams<{
    makes?: string;
    baseline?: string;
    day?: string;
    view?: string;
  }>();
  const named = uniq(
    String(params.makes ?? '')
      .split(',')
      .filter(Boolean)
  );
  const ids = named.slice(0, TRIAL_SIZE.most);
  const [dayTypedFor, setDayTypedFor] = useState(ids);
  // A typed age does not carry over to a wholly new set of makes.
  const day =
    intersection(ids, dayTypedFor).length > 0 ? readAge(String(params.day ?? '')) : undefined;

  return {
    ids,
    view: VIEWS.find((view) => view === params.view) ?? 'all',
    isOverfull: named.length > TRIAL_SIZE.most,
    baselineId: params.baseline,
    day,
    setIds: (next: string[]) => router.setParams({ makes: next.join(',') || undefined }),
    setView: (view: string) => router.setParams({ view: view === 'all' ? undefined : view }),
    setBaseline: (baseline: string) => router.setParams({ baseline }),
    setDay(day?: number) {
      setDayTypedFor(ids);
      router.setParams({ day: day?.toString() });
    },
  };
}

export type TrialChoice = ReturnType<typeof useTrialChoice>;
