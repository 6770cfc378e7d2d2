// What is being compared lives in the address, so it survives a reload and can be linked to.
import { router, useLocalSearchParams } from 'expo-router';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import { useRef } from 'react';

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
  const dayTypedFor = useRef(ids);

  return {
    ids,
    view: VIEWS.find((view) => view === params.view) ?? 'all',
    isOverfull: named.length > TRIAL_SIZE.most,
    baselineId: params.baseline,
    day: readAge(String(params.day ?? '')),
    setIds(next: string[]) {
      const isWhollyNew =
        next.length >= TRIAL_SIZE.least && intersection(next, dayTypedFor.current).length === 0;
      router.setParams({
        makes: next.join(',') || undefined,
        ...(isWhollyNew && { day: undefined }),
      });
    },
    setView: (view: string) => router.setParams({ view: view === 'all' ? undefined : view }),
    setBaseline: (baseline: string) => router.setParams({ baseline }),
    setDay(day?: number) {
      dayTypedFor.current = ids;
      router.setParams({ day: day?.toString() });
    },
  };
}

export type TrialChoice = ReturnType<typeof useTrialChoice>;
