// Every way out of an editor ends in the navigator: Close, a tap outside, Escape and each Back.
// So this is the one place that asks before typed text is thrown away.
import { type Href, router } from 'expo-router';
import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { afterGoingBack, holdPage } from '@/device/browserHistory';
import { useConfirm } from '@/ui/Dialogs';

import { goBack } from '../navigation';

interface Leaving {
  /** Where to go if no screen lies beneath the editor. */
  home?: Href;
  /** Runs once the editor has gone. */
  next?(): void;
}

/** `leave` goes without asking. `mayDiscard` asks, for a way out that is no navigation. */
export function useLeaveGuard(hasChanges: boolean, onDiscard: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leaving = useRef<Leaving | null>(null);

  const leave = (how: Leaving) => {
    leaving.current = how;
    if (how.home && !router.canGoBack()) router.replace(how.home, { withAnchor: true });
    else goBack();
  };

  async function mayDiscard(): Promise<boolean> {
    if (!hasChanges) return true;
    const question = t('editor.discard', { returnObjects: true });
    if (!(await confirm({ ...question, isDestructive: true }))) return false;
    onDiscard();
    return true;
  }

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (leaving.current || (await mayDiscard())) navigation.dispatch(action);
  });

  useEffect(() => (hasChanges ? holdPage(goBack) : undefined), [hasChanges]);
  useEffect(
    () => () => {
      const next = leaving.current?.next;
      if (next) afterGoingBack(next);
    },
    []
  );
  return { leave, mayDiscard };
}
