// The well that text is typed into.
import { type ReactNode, type Ref, useId, useState } from 'react';
import { Keyboard, Platform, TextInput, type TextInputProps, View } from 'react-native';

import { corners, sizes, spacing, textStyles } from '@/theme';

import { themed, useColours } from '../styles';
import { scalable } from '../textSize';
import { KeyboardBar } from './KeyboardBar';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What the keyboard's Next or Done does. Without it, the keyboard closes. */
  onEnter?(): void;
}

export function TextBox({
  isInvalid,
  leading,
  trailing,
  onEnter = Keyboard.dismiss,
  onFocus,
  ...input
}: TextBoxProps) {
  const barId = useId();
  const needsBar = Platform.OS === 'ios' && Boolean(input.multiline || input.inputMode);
  const styles = useStyles();
  const wellStyles = useWellStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[wellStyles.well, isFocused && wellStyles.focused, isInvalid && wellStyles.invalid]}
    >
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        autoComplete="off"
        disableFullscreenUI
        placeholderTextColor={useColours().muted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, input.multiline && styles.tall]}
        enterKeyHint="done"
        inputAccessoryViewID={needsBar ? barId : undefined}
        {...input}
        {...(input.multiline
          ? { enterKeyHint: 'enter' }
          : { onSubmitEditing: () => onEnter(), submitBehavior: 'submit', blurOnSubmit: false })}
      />
      {needsBar && (
        <KeyboardBar id={barId} onNext={input.enterKeyHint === 'next' ? onEnter : undefined} />
      )}
      {trailing}
    </View>
  );
}

/** Shared with the date and lookup fields, so that every field looks alike. */
export const useWellStyles = themed((colour) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target + 2 * sizes.outline,
    paddingHorizontal: spacing.md,
    borderRadius: corners.field,
    borderWidth: sizes.outline,
    borderColor: colour.fieldEdge,
    backgroundColor: colour.well,
  },
  focused: { borderColor: colour.ink, boxShadow: `0px 0px 0px 3px ${colour.rind}` },
  invalid: { borderColor: colour.wax },
}));

const useStyles = themed((colour) => ({
  input: {
    flex: 1,
    width: 0,
    minWidth: sizes.target,
    minHeight: sizes.target,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: scalable(textStyles.body).fontSize,
    color: colour.ink,
    // The well shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 88, maxHeight: 176, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
