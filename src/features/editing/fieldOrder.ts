// The text fields of a form in the order they are shown, for Enter and for finding the first error.
import { createContext, use, useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { Problems } from '@/lib/problems';

export class FieldOrder {
  private readonly inputs = new Map<string, TextInput | null>();

  add(name: string, input: TextInput | null): () => void {
    this.inputs.set(name, input);
    return () => void this.inputs.delete(name);
  }

  /** False if there is no field after this one. */
  focusAfter(name: string): boolean {
    const names = [...this.inputs.keys()];
    const next = this.inputs.get(names[names.indexOf(name) + 1] ?? '');
    next?.focus();
    return next !== undefined;
  }

  focusFirstOf(problems: Problems): void {
    [...this.inputs].find(([name]) => name in problems)?.[1]?.focus();
  }
}

export const FieldOrderContext = createContext({ order: new FieldOrder(), submit: () => {} });

export function useFieldOrder(name: string) {
  const { order, submit } = use(FieldOrderContext);
  const ref = useRef<TextInput>(null);
  // All fields render together, so registering on every render keeps them in screen order.
  useLayoutEffect(() => order.add(name, ref.current));
  return { ref, submit, onEnter: () => order.focusAfter(name) || submit() };
}
