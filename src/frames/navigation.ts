// Where taps lead. A link between records stays on the current tab's stack, so that Back retraces
// it step by step.
import { router, useRoute } from 'expo-router';
import { createContext, use } from 'react';
import { Keyboard } from 'react-native';

import type { EditorRequest } from '@/actions/blank';
import { useLayout } from '@/ui/useLayout';

export type ListPath = '/makes' | '/wheels' | '/caves' | '/more/milk';
export type StackPath = ListPath | '/more';

export type EditorName =
  | 'make'
  | 'wheel'
  | 'move'
  | 'round'
  | 'step'
  | 'weighing'
  | 'lot'
  | 'cave'
  | 'reading'
  | 'task'
  | 'care'
  | 'salt'
  | 'observation'
  | 'tasting';

export const StackContext = createContext<StackPath>('/makes');

// A list stays mounted beneath what it opens, so its search would keep the keyboard up.
function open(go: () => void): void {
  Keyboard.dismiss();
  go();
}

export const openEditor = (editor: EditorName, request: EditorRequest = {}): void =>
  open(() => router.navigate({ pathname: `/edit/${editor}`, params: { ...request } }));

/** Shows a list's row in place of whatever its stack held, so that history does not pile up. */
export function openFromList(list: ListPath, id: string): void {
  router.dismissTo(list);
  open(() => router.push({ pathname: `${list}/[id]`, params: { id } }));
}

export const openBackup = (): void => router.navigate('/more/backup', { withAnchor: true });

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/makes');
}

/** A detail beside its list has nothing to go back to. */
export function useBack(): (() => void) | undefined {
  const { isWide } = useLayout();
  return useRoute().name === '[id]' && isWide ? undefined : goBack;
}

/** `kind` is a kind of record, or the name of a log together with the kind that it is `of`. */
export function useOpenInStack() {
  const stack = use(StackContext);
  return (params: { kind: string; id: string; of?: string }) =>
    open(() => router.push({ pathname: `${stack}/[kind]/[id]`, params }));
}

export function useOpenTrials() {
  const stack = use(StackContext);
  return (makeIds: string[]) =>
    open(() => router.push({ pathname: `${stack}/trials`, params: { makes: makeIds.join(',') } }));
}
