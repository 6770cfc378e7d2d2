// The one form scaffold. It checks, saves once, and on any failure stays open with everything
// still typed.
import type { Href } from 'expo-router';
import { type FormikErrors, FormikProvider, useFormik } from 'formik';
import noop from 'lodash/noop';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action, Outcome } from '@/actions/action';
import type { Session } from '@/db/database';
import { DeleteButton, type Deletion } from '@/frames/DeleteButton';
import { formatDay } from '@/lib/days';
import type { Entity, Fields } from '@/lib/entities';
import { toFormValues } from '@/lib/form';
import { type Checked, explainFailure, type Problems, RuleError } from '@/lib/problems';
import { type Undoable, useChange } from '@/state/useChange';
import { ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SheetBody } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/Toasts';
import { announce } from '@/ui/useAnnouncement';

import { EditorContext, FieldOrder } from './fieldOrder';
import { ownerScreenOf, screenOf } from './recordScreens';
import { useDraft } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';

export interface WaysOut {
  /** Where Save leads if no screen lies beneath, when that is not the record's own. */
  home?: Href;
  /** To an earlier step in the same sheet. */
  onBack?(): void;
}

interface Props<Values, Data> extends WaysOut {
  entity: Entity;
  initialValues: Values;
  read(values: Values): Checked<Data>;
  save(session: Session, data: Data): Promise<Outcome>;
  /** Runs once the editor has closed. */
  afterSave?(data: Data): void;
  /** Offers "Save and add another", and is called in place of closing. */
  onAnother?(data: Data, change: Undoable): void;
  /** Says what the last "Save and add another" saved. */
  savedNote?: ReactNode;
  deletion?: Deletion;
  /** The fields are a long list, which does its own scrolling. */
  isList?: boolean;
  children: ReactNode;
}

export function EditorForm<Values extends Fields, Data>(props: Props<Values, Data>) {
  const { entity, initialValues, read, save, afterSave, onAnother, savedNote, deletion } = props;
  const { t } = useTranslation();
  const change = useChange();
  const [failure, setFailure] = useState<string>();
  const [hasTried, setHasTried] = useState(false);
  const [order] = useState(() => new FieldOrder());
  const isSaving = useRef(false);

  const form = useFormik<Values>({
    initialValues,
    validate: (values) => read(values).problems ?? {},
    validateOnChange: hasTried,
    // Saving has more outcomes than Formik's submit knows, so `submit` below does it.
    onSubmit: noop,
  });
  const draft = useDraft(entity, form);
  const { leave, mayDiscard } = useLeaveGuard(form.dirty, draft.discard);

  const show = (problems: Problems): null => {
    if (order.showFirstOf(problems)) {
      setHasTried(true);
      form.setErrors(problems as FormikErrors<Values>);
      announce(t('editor.checkFields'));
    } else setFailure(Object.values(problems)[0]);
    return null;
  };

  const saving =
    (corrections: Fields = {}): Action =>
    async (session) => {
      const checked = read({ ...form.values, ...toFormValues(entity, corrections) });
      if (checked.problems) throw new RuleError(Object.values(checked.problems).join(' '));
      await draft.forgetIn(session);
      return save(session, checked.value);
    };

  /** Resolves to null if the editor must stay as it is. */
  async function attempt() {
    const checked = read(form.values);
    if (checked.problems) return show(checked.problems);
    try {
      const done = await change(saving(), saving);
      if (done) draft.close();
      if (done?.changes.length === 0) toast(t('changes.nothing'));
      return done && { data: checked.value, done };
    } catch (error) {
      if (error instanceof RuleError && error.field) return show({ [error.field]: error.message });
      setFailure(explainFailure(error));
      return null;
    }
  }

  async function submit(instead?: typeof onAnother): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    if (savedNote && !form.dirty && !instead) return leave({ home: ownerScreenOf(form.values) });
    setFailure(undefined);
    const saved = await attempt();
    // After a save this form is on its way out, and stays deaf to further taps.
    if (!saved) isSaving.current = false;
    else if (instead) instead(saved.data, saved.done);
    else
      leave({
        home: props.home ?? screenOf(entity, form.values),
        next: afterSave && (() => afterSave(saved.data)),
      });
  }

  const footer = (
    <>
      {failure && <Notice kind="problem" message={t('editor.notSaved', { reason: failure })} />}
      {Object.keys(form.errors).length > 0 && (
        <Text variant="smallStrong" tone="wax">
          {t('editor.checkFields')}
        </Text>
      )}
      <ButtonRow
        endsRight
        buttons={[
          props.onBack && {
            label: t('common.back'),
            onPress: async () => (await mayDiscard()) && props.onBack?.(),
          },
          onAnother && { label: t('editor.saveAnother'), onPress: () => submit(onAnother) },
          { label: t('common.save'), look: 'main', onPress: submit },
        ]}
      />
    </>
  );
  const onDeleted = () => {
    draft.discard();
    leave({ home: ownerScreenOf(initialValues) });
  };

  return (
    <FormikProvider value={form}>
      <EditorContext value={{ entity, order, submit: () => void submit() }}>
        <SheetBody footer={footer} isList={props.isList}>
          {savedNote}
          {draft.resumedFrom && !savedNote && (
            <Notice
              message={t('drafts.note', { day: formatDay(draft.resumedFrom) })}
              action={{ label: t('drafts.startOver'), onPress: draft.startOver }}
            />
          )}
          {props.children}
          {deletion && <DeleteButton {...deletion} onDeleted={onDeleted} />}
        </SheetBody>
      </EditorContext>
    </FormikProvider>
  );
}
