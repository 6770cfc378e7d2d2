// Every way out of an editor ends in the navigator: Close, a tap outside, Escape and each Back.
// So this is the one place that asks before typed text is thrown away.
import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { afterGoingBack, holdPage } from '@/device/browserHistory';
import { useConfirm } from '@/ui/Dialogs';

import { goBack } from '../navigation';

/** Gives the way to leave without being asked. `next` runs once the editor has gone. */
export function useLeaveGuard(hasChanges: boolean): (next?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leaving = useRef<{ next?: () => void } | null>(null);

  const leave = (next?: () => void) => {
    leaving.current = { next };
    goBack();
  };

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (leaving.current) return navigation.dispatch(action);
    const question = t('editor.discard', { returnObjects: true });
    if (await confirm({ ...question, isDestructive: true })) leave();
  });

  useEffect(() => (hasChanges ? holdPage(goBack) : undefined), [hasChanges]);
  useEffect(
    () => () => {
      const next = leaving.current?.next;
      if (next) afterGoingBack(next);
    },
    []
  );
  return leave;
}
