// What is being compared lives in the address, so it survives a reload and can be linked to.
import { router, useLocalSearchParams } from 'expo-router';
import uniq from 'lodash/uniq';

import { TRIAL_SIZE } from '@/lib/trials/comparison';
import { readAge } from '@/lib/trials/sameAge';

export function useTrialChoice() {
  const params = useLocalSearchParams<{ makes?: string; baseline?: string; day?: string }>();
  const named = uniq(
    String(params.makes ?? '')
      .split(',')
      .filter(Boolean)
  );
  return {
    ids: named.slice(0, TRIAL_SIZE.most),
    isOverfull: named.length > TRIAL_SIZE.most,
    baselineId: params.baseline,
    day: readAge(String(params.day ?? '')),
    setIds: (ids: string[]) => router.setParams({ makes: ids.join(',') || undefined }),
    setBaseline: (baseline: string) => router.setParams({ baseline }),
    setDay: (day?: number) => router.setParams({ day: day?.toString() }),
  };
}

export type TrialChoice = ReturnType<typeof useTrialChoice>;
