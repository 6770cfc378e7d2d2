// An editor's fields. Each finds its label, unit and keypad from its name in the model.
import { getIn, useFormikContext } from 'formik';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import type { en } from '@/i18n/en';
import { FIELD_KINDS, type Fields, type NumberName, UNITS } from '@/lib/entities';
import type { Problems } from '@/lib/problems';
import { sizes, spacing } from '@/theme';
import { Choices } from '@/ui/Chip';
import { DateBox } from '@/ui/form/DateBox';
import { Labelled } from '@/ui/form/Labelled';
import { TextBox, type TextBoxProps } from '@/ui/form/TextBox';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

import { EditorContext, useChosenFieldPlace, useTypedFieldPlace } from './fieldOrder';

export type FieldName = keyof typeof en.fields;

export interface FieldProps<Name = FieldName, Value = string> {
  name: Name;
  /** The repeated group that it is in, such as "milk.0". */
  group?: string;
  label?: string;
  hint?: string;
  /** Called after the field has taken a new value. */
  onChanged?(value: Value, previous: Value): void;
}

export function useFormField<Value = string>({
  name,
  group,
  label,
  onChanged,
}: FieldProps<FieldName, Value>) {
  const { t } = useTranslation();
  const form = useFormikContext<Fields>();
  const path = group ? `${group}.${name}` : name;
  const value = getIn(form.values, path) as Value;
  return {
    path,
    value,
    label: label ?? t(`fields.${name}`),
    error: (form.errors as Problems)[path],
    setValue(next: Value) {
      void form.setFieldValue(path, next);
      onChanged?.(next, value);
    },
  };
}

type InputOptions = Pick<TextBoxProps, 'autoFocus' | 'multiline' | 'inputMode' | 'trailing'>;

export function TextField({ unit, ...props }: FieldProps & InputOptions & { unit?: string }) {
  const { name, group, label: _, hint, onChanged, ...input } = props;
  const { path, value, label, error, setValue } = useFormField<string | null>(props);
  const place = useTypedFieldPlace(path);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <TextBox
        {...place}
        aria-label={unit ? `${label} (${unit})` : label}
        accessibilityHint={error}
        value={value ?? ''}
        onChangeText={setValue}
        isInvalid={error !== undefined}
        {...input}
      />
    </Labelled>
  );
}

/** Decimal keypads have no minus, so a temperature has its own key for one. */
function SignKey(props: FieldProps) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField(props);
  const flip = () => setValue(/^\s*[-\u2212]/.test(value) ? value.trim().slice(1) : `-${value}`);
  return (
    <Touch
      aria-label={t('editor.sign')}
      tabIndex={-1}
      onPress={flip}
      style={{
        alignItems: 'center',
        width: sizes.target,
        marginLeft: -spacing.sm,
        marginRight: -spacing.md,
      }}
    >
      <Text variant="figureLarge">±</Text>
    </Touch>
  );
}

export function NumberField(
  props: FieldProps<NumberName & FieldName> & Pick<InputOptions, 'autoFocus'>
) {
  const unit = UNITS[props.name];
  const trailing = (
    <>
      <Text tone="muted" aria-hidden>
        {unit}
      </Text>
      {unit === '°C' && <SignKey {...props} />}
    </>
  );
  return <TextField {...props} unit={unit} inputMode="decimal" trailing={trailing} />;
}

export function DateField(props: FieldProps) {
  const { path, value, label, error, setValue } = useFormField(props);
  const { entity, submit } = use(EditorContext);
  return (
    <Labelled ref={useChosenFieldPlace(path)} label={label} error={error}>
      <DateBox
        label={label}
        value={value}
        hasTime={FIELD_KINDS[entity][props.name]?.kind === 'instant'}
        isInvalid={error !== undefined}
        onChange={setValue}
        onSubmit={submit}
      />
    </Labelled>
  );
}

interface ChoiceProps<Value> extends FieldProps {
  options: readonly Value[];
  labelOf(option: Value): string;
}

export function ChoiceField<Value extends string>({
  options,
  labelOf,
  ...props
}: ChoiceProps<Value>) {
  const { value, label, error, setValue } = useFormField<Value>(props);
  return (
    <Labelled label={label} error={error} hint={props.hint}>
      <Choices
        label={label}
        options={options}
        labelOf={labelOf}
        value={value}
        onChange={setValue}
      />
    </Labelled>
  );
}
