// The one form scaffold. It checks, asks about unlikely values, saves once, and on any failure
// stays open with everything still typed.
import { type FormikErrors, FormikProvider, useFormik } from 'formik';
import noop from 'lodash/noop';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outcome } from '@/actions/action';
import type { Session } from '@/db/database';
import type { Entity, Fields } from '@/lib/entities';
import { type Checked, explainFailure, type Problems, RuleError } from '@/lib/problems';
import { useChange } from '@/state/useChange';
import { ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SheetBody } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/Toasts';
import { announce } from '@/ui/useAnnouncement';

import { DeleteButton, type Deletion } from '../DeleteButton';
import { EditorContext, FieldOrder } from './fieldOrder';
import { useLeaveGuard } from './useLeaveGuard';

interface Props<Values, Data> {
  entity: Entity;
  save(session: Session, data: Data): Promise<Outcome>;
  /** Runs once the editor has closed. */
  afterSave?(data: Data): void;
  initialValues: Values;
  read(values: Values): Checked<Data>;
  /** Offers "Save and add another", and is called in place of closing. */
  onAnother?(data: Data): void;
  /** Says what the last "Save and add another" saved. */
  savedNote?: string;
  deletion?: Deletion;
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
  const leave = useLeaveGuard(form.dirty);

  const show = (problems: Problems): null => {
    setHasTried(true);
    form.setErrors(problems as FormikErrors<Values>);
    order.showFirstOf(problems);
    announce(t('editor.checkFields'));
    return null;
  };

  /** Resolves to the saved data, or to null if the editor must stay as it is. */
  async function attempt(): Promise<Data | null> {
    const checked = read(form.values);
    if (checked.problems) return show(checked.problems);
    try {
      return (await change((session) => save(session, checked.value))) && checked.value;
    } catch (error) {
      if (error instanceof RuleError && error.field) return show({ [error.field]: error.message });
      setFailure(t('editor.notSaved', { reason: explainFailure(error) }));
      return null;
    }
  }

  async function submit(instead?: (data: Data) => void): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    setFailure(undefined);
    const saved = await attempt();
    // After a save this form is on its way out, and stays deaf to further taps.
    if (!saved) isSaving.current = false;
    else if (instead) instead(saved);
    else {
      leave(afterSave && (() => afterSave(saved)));
      toast(t('common.saved'));
    }
  }

  const footer = (
    <>
      {failure && <Notice kind="problem" message={failure} />}
      {Object.keys(form.errors).length > 0 && (
        <Text variant="smallStrong" tone="wax">
          {t('editor.checkFields')}
        </Text>
      )}
      <ButtonRow
        endsRight
        buttons={[
          onAnother && { label: t('editor.saveAnother'), onPress: () => submit(onAnother) },
          { label: t('common.save'), look: 'main', onPress: submit },
        ]}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <EditorContext value={{ entity, order, submit: () => void submit() }}>
        <SheetBody footer={footer}>
          {savedNote && <Notice kind="success" message={savedNote} />}
          {props.children}
          {deletion && <DeleteButton {...deletion} onDeleted={() => leave()} />}
        </SheetBody>
      </EditorContext>
    </FormikProvider>
  );
}
