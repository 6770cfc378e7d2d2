// Make Trials: the picker, then the comparison. On a wide window the picker stands beside the
// comparison while makes are being chosen, and then folds away.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { climateDuring } from '@/db/caveClimate';
import type { Session } from '@/db/database';
import { makeHistories } from '@/db/trials';
import { Loaded } from '@/frames/detail/Loaded';
import { staysOf } from '@/lib/trials/climate';
import { compareMakes, type MakeHistory, TRIAL_SIZE, withBaseline } from '@/lib/trials/comparison';
import { useRead } from '@/state/queries';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { Panes } from '@/ui/Panes';
import { useLayout } from '@/ui/useLayout';

import { ComparisonView } from './ComparisonView';
import { MakePicker } from './MakePicker';
import { type TrialChoice, useTrialChoice } from './useTrialChoice';

async function readTrial(session: Session, ids: string[]) {
  const histories = await makeHistories(session, ids);
  const gone = ids.filter((id) => !histories.some(({ make }) => make.id === id));
  return { histories, gone };
}

function Trial({
  choice,
  histories,
  gone,
}: {
  choice: TrialChoice;
  histories: MakeHistory[];
  gone: string[];
}) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [wantsPicker, setWantsPicker] = useState(false);
  const [lastCompared, setLastCompared] = useState<string[]>();
  const { baselineId, day } = choice;
  const figures = useMemo(() => compareMakes(histories, day), [histories, day]);
  const stays = useMemo(() => staysOf(histories, figures.day), [histories, figures.day]);
  const { data: climate } = useRead(climateDuring, stays, { keepPrevious: true });
  const comparison = useMemo(
    () => ({ ...withBaseline(figures, baselineId), climate }),
    [figures, baselineId, climate]
  );

  const isEnough = histories.length >= TRIAL_SIZE.least;
  const isChoosing = wantsPicker || !isEnough;
  const notices = [
    gone.length > 0 && t('trials.gone', { count: gone.length }),
    choice.isOverfull && t('trials.overfull', TRIAL_SIZE),
  ].filter((notice) => notice !== false);

  const reopenPicker = () => {
    setLastCompared(choice.ids);
    setWantsPicker(true);
  };
  const picker = (
    <MakePicker
      ids={choice.ids.filter((id) => !gone.includes(id))}
      notices={isEnough ? [] : notices}
      onChange={(ids) => {
        setWantsPicker(true);
        choice.setIds(ids);
      }}
      isReopened={lastCompared !== undefined && wantsPicker}
      onDone={() => {
        if (lastCompared && choice.ids.length < TRIAL_SIZE.least) choice.setIds(lastCompared);
        else choice.setDay(day);
        setWantsPicker(false);
      }}
    />
  );
  return (
    <Panes
      list={isChoosing && picker}
      front={isChoosing ? 'list' : 'detail'}
      isListFolded={!isChoosing}
    >
      {isEnough && (isWide || !isChoosing) && (
        <ComparisonView
          comparison={comparison}
          choice={choice}
          notices={notices}
          onChoose={isChoosing ? undefined : reopenPicker}
        />
      )}
      {!isEnough && isWide && (
        <Page title={t('trials.comparison')}>
          <EmptyState
            title={t('trials.chooseTitle', TRIAL_SIZE)}
            message={t('trials.chooseMessage')}
          />
        </Page>
      )}
    </Panes>
  );
}

export function TrialsScreen() {
  const choice = useTrialChoice();
  return (
    <Loaded query={useRead(readTrial, choice.ids, { keepPrevious: true })} what="trials">
      {(trial) => <Trial choice={choice} {...trial} />}
    </Loaded>
  );
}
