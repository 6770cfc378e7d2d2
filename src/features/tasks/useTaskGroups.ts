// A list's tasks. One that is closed there stays in its place, ticked, until the screen has been
// left, so that nothing slides under the finger.
import { useNavigation } from 'expo-router/react-navigation';
import flatMap from 'lodash/flatMap';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Owner } from '@/db/records';
import { listTaskGroups } from '@/db/taskGroups';
import { usePagedRows } from '@/state/queries';

export function useTaskGroups(owner: Owner | null, inCard?: number) {
  // Changed in place, since new arguments would send a long list back to its first page.
  const [kept] = useState(() => new Set<string>());
  const pages = usePagedRows(listTaskGroups, { owner, kept }, inCard);
  const { refetch } = pages.query;
  const navigation = useNavigation();
  useEffect(() => {
    const letGo = () => {
      if (kept.size === 0) return;
      kept.clear();
      void refetch();
    };
    const stopListening = navigation.addListener('blur', letGo);
    return () => {
      stopListening();
      letGo();
    };
  }, [kept, navigation, refetch]);
  // All of them, since turning a cave closes its wheels' tasks too.
  const shown = useRef(pages.rows);
  useEffect(() => {
    shown.current = pages.rows;
  });
  const keep = useCallback(
    () => flatMap(shown.current, 'tasks').forEach(({ id }) => kept.add(id)),
    [kept]
  );
  return { ...pages, keep };
}
