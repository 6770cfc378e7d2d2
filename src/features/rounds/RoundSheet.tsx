// A round: choose wheels, then do one thing to them all. Each step has a draft of its own.
import { router } from 'expo-router';
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorRequest } from '@/actions/blank';
import { recordToEdit } from '@/actions/editable';
import type { Session } from '@/db/database';
import { findRecord } from '@/db/records';
import { makesInRound, type RoundMake } from '@/db/rounds';
import { CareForm } from '@/features/tasks/CareForm';
import { EditorSheet, type StartAgain } from '@/frames/editor/EditorSheet';
import { ownerScreenOf } from '@/frames/editor/recordScreens';
import type { Draft } from '@/lib/drafts';
import { excerpt } from '@/lib/excerpt';
import { dotted } from '@/lib/figures';
import { type CareEvent, type CareTask, STATUSES } from '@/lib/model';
import { useEditorRequest } from '@/state/useEditorStart';
import { SheetBody } from '@/ui/Sheet';

import { ROUND_ACTIONS, type RoundAction, RoundActions } from './RoundActions';
import { MoveForm, PlanForm, StatusForm } from './RoundForms';
import { WeighForm } from './WeighForm';
import { weighedIds } from './weighValues';
import { WheelChooser } from './WheelChooser';

async function loadRound(
  session: Session,
  { makeId, caveId, search = '', ...request }: EditorRequest,
  draft: Draft | null
) {
  const status = STATUSES.find((each) => each === request.status) ?? 'active';
  // A wheel whose mass was typed earlier stays in the round, so that Save cannot drop it unseen.
  const drafted = weighedIds(draft?.values);
  return {
    step: ROUND_ACTIONS.find((action) => action === request.step),
    drafted: new Set(drafted),
    caveName: caveId && (await findRecord(session, 'caves', caveId))?.name,
    makes: await makesInRound(
      session,
      { makeId, caveId: caveId ?? request.inCave, search, status },
      drafted
    ),
    care: (await recordToEdit(session, 'careEvents', {})) as CareEvent,
    task: (await recordToEdit(session, 'careTasks', {})) as CareTask,
  };
}

export function RoundSheet() {
  const { t } = useTranslation();
  const request = useEditorRequest();
  const [unticked, setUnticked] = useState(() => new Set<string>());
  const home = request.makeId || request.caveId ? ownerScreenOf({ ...request }) : '/wheels';

  const chosenOf = (makes: RoundMake[], drafted: Set<string>) =>
    makes.map((make) => ({
      ...make,
      wheels: make.wheels.filter(({ id }) => !unticked.has(id) || drafted.has(id)),
    }));
  const idsOf = (makes: RoundMake[]) => map(flatMap(makes, 'wheels'), 'id');
  const goTo = (startAgain: StartAgain, step?: RoundAction, wheelIds?: string[]) => {
    // Only weighing outlives a reload, since the others would then act on every wheel.
    if (step === 'weigh' || request.step) router.setParams({ step });
    startAgain({
      ...request,
      step,
      selection: step === 'weigh' ? undefined : wheelIds?.join(),
    });
  };

  return (
    <EditorSheet
      title={t('rounds.title')}
      load={loadRound}
      frame={({ step, makes, drafted, caveName }, startAgain) => {
        const count = idsOf(chosenOf(makes, drafted)).length;
        const status = dotted(
          caveName && excerpt(caveName, 20),
          t(step ? 'counted.wheels' : 'rounds.chosen', { count, of: idsOf(makes).length })
        );
        if (!step) return { status, isTall: true };
        // Masses are kept on the way back, so that a wheel can be added halfway through.
        return {
          status,
          title: t(`rounds.actions.${step}`),
          ...(step === 'weigh' && { isTall: true, onBack: () => goTo(startAgain) }),
        };
      }}
    >
      {({ step, makes, drafted, care, task }, startAgain) => {
        const chosen = chosenOf(makes, drafted);
        const form = { wheelIds: idsOf(chosen), home, onBack: () => goTo(startAgain) };
        switch (step) {
          case 'care':
            return <CareForm start={care} {...form} />;
          case 'weigh':
            return <WeighForm makes={chosen} home={home} />;
          case 'move':
            return <MoveForm {...form} />;
          case 'status':
            return <StatusForm {...form} />;
          case 'plan':
            return <PlanForm start={task} {...form} />;
          default:
            return (
              <SheetBody
                isList
                footer={
                  <RoundActions
                    isDisabled={form.wheelIds.length === 0}
                    onChoose={(action) => goTo(startAgain, action, form.wheelIds)}
                  />
                }
              >
                <WheelChooser makes={makes} unticked={unticked} onChange={setUnticked} />
              </SheetBody>
            );
        }
      }}
    </EditorSheet>
  );
}
