// A round: choose wheels, then do one thing to them all. Each step has a draft of its own.
import { router } from 'expo-router';
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorRequest } from '@/actions/blank';
import { recordToEdit } from '@/actions/editable';
import type { Session } from '@/db/database';
import { makesInRound, type RoundMake } from '@/db/rounds';
import { CareForm } from '@/features/tasks/CareForm';
import { EditorSheet, type StartAgain } from '@/frames/editor/EditorSheet';
import { ownerScreenOf } from '@/frames/editor/recordScreens';
import { type CareEvent, type CareTask, STATUSES } from '@/lib/model';
import { useEditorRequest } from '@/state/useEditorStart';
import { SheetBody } from '@/ui/Sheet';

import { ROUND_ACTIONS, type RoundAction, RoundActions } from './RoundActions';
import { MoveForm, PlanForm, StatusForm } from './RoundForms';
import { WeighForm } from './WeighForm';
import { WheelChooser } from './WheelChooser';

async function loadRound(
  session: Session,
  { makeId, caveId, search = '', ...request }: EditorRequest
) {
  const status = STATUSES.find((each) => each === request.status) ?? 'active';
  return {
    step: ROUND_ACTIONS.find((action) => action === request.step),
    makes: await makesInRound(session, { makeId, caveId, search, status }),
    care: (await recordToEdit(session, 'careEvents', {})) as CareEvent,
    task: (await recordToEdit(session, 'careTasks', {})) as CareTask,
  };
}

export function RoundSheet() {
  const { t } = useTranslation();
  const request = useEditorRequest();
  const [unticked, setUnticked] = useState(() => new Set<string>());
  const home = request.makeId || request.caveId ? ownerScreenOf({ ...request }) : '/wheels';

  const chosenOf = (makes: RoundMake[]) =>
    makes.map((make) => ({ ...make, wheels: make.wheels.filter(({ id }) => !unticked.has(id)) }));
  const idsOf = (makes: RoundMake[]) => map(flatMap(makes, 'wheels'), 'id');
  const goTo = (startAgain: StartAgain, step?: RoundAction) => {
    // Only weighing outlives a reload, since the others would then act on every wheel.
    if (step === 'weigh' || request.step) router.setParams({ step });
    startAgain({ ...request, step });
  };

  return (
    <EditorSheet
      title={t('rounds.title')}
      load={loadRound}
      frame={({ step, makes }, startAgain) => {
        const count = idsOf(chosenOf(makes)).length;
        return step
          ? {
              title: t(`rounds.actions.${step}`),
              status: t('counted.wheels', { count }),
              isTall: step === 'weigh',
              onBack: () => goTo(startAgain),
            }
          : { status: t('rounds.chosen', { count, of: idsOf(makes).length }), isTall: true };
      }}
    >
      {({ step, makes, care, task }, startAgain) => {
        const form = { wheelIds: idsOf(chosenOf(makes)), home };
        switch (step) {
          case 'care':
            return <CareForm start={care} {...form} />;
          case 'weigh':
            return <WeighForm makes={chosenOf(makes)} home={home} />;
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
                    onChoose={(action) => goTo(startAgain, action)}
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
