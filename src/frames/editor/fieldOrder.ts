// The text fields of a form in the order they are shown, for Enter and for finding the first error.
import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';

import type { Entity } from '@/lib/entities';
import type { Problems } from '@/lib/problems';

export class FieldOrder {
  private readonly inputs = new Map<string, TextInput | null>();

  add(name: string, input: TextInput | null): () => void {
    this.inputs.set(name, input);
    return () => void this.inputs.delete(name);
  }

  after(input: TextInput | null): TextInput | null | undefined {
    const inputs = [...this.inputs.values()];
    return inputs[inputs.indexOf(input) + 1];
  }

  focusFirstOf(problems: Problems): void {
    [...this.inputs].find(([name]) => name in problems)?.[1]?.focus();
  }
}

export const EditorContext = createContext({
  entity: 'makes' as Entity,
  order: new FieldOrder(),
  submit: () => {},
});

export function useFieldOrder(name: string) {
  const { order, submit } = use(EditorContext);
  const ref = useRef<TextInput>(null);
  // All fields render together, so registering on every render keeps them in screen order.
  useLayoutEffect(() => order.add(name, ref.current));

  // Left unnamed until the order is known, because iOS never relabels a number pad's bar.
  const [enterKeyHint, setEnterKeyHint] = useState<'next' | 'done'>();
  useEffect(() => setEnterKeyHint(order.after(ref.current) ? 'next' : 'done'), [order]);

  // A phone's Done only closes the keyboard: a date or a choice may still lie beneath it.
  const finish = Platform.OS === 'web' ? submit : Keyboard.dismiss;
  const onEnter = () => {
    const next = order.after(ref.current);
    if (next) next.focus();
    else finish();
  };
  return { ref, enterKeyHint, onEnter };
}
