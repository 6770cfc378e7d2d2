// The fields of a form in the order they are shown, for Enter and for finding the first error.
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Platform, type TextInput, View } from 'react-native';

import type { Entity } from '@/lib/entities';
import type { Problems } from '@/lib/problems';
import { useReveal } from '@/ui/KeyboardScroll';

interface Place {
  /** Next passes over a date or a choice. */
  isTyped: boolean;
  show(): void;
}

export class FieldOrder {
  private readonly places = new Map<string, Place>();

  add(name: string, place: Place): () => void {
    this.places.set(name, place);
    return () => void this.places.delete(name);
  }

  typedAfter(name: string): Place | undefined {
    const position = [...this.places.keys()].indexOf(name);
    return [...this.places.values()].slice(position + 1).find((place) => place.isTyped);
  }

  /** False if none of them is at a field of this form. */
  showFirstOf(problems: Problems): boolean {
    const [, place] = [...this.places].find(([name]) => name in problems) ?? [];
    place?.show();
    return place !== undefined;
  }
}

export const EditorContext = createContext({
  entity: 'makes' as Entity,
  order: new FieldOrder(),
  submit: () => {},
});

function usePlace(name: string, isTyped: boolean, show: () => void) {
  const editor = use(EditorContext);
  const onShow = useEffectEvent(show);
  // Every field joins again whenever the form is drawn, which keeps them in screen order.
  useLayoutEffect(
    () => editor.order.add(name, { isTyped, show: () => onShow() }),
    [editor, name, isTyped]
  );
  return editor;
}

/** For a field that is not typed into. Give the ref to the view around it. */
export function useChosenFieldPlace(name: string) {
  const ref = useRef<View>(null);
  const reveal = useReveal();
  usePlace(name, false, () => reveal(ref.current));
  return ref;
}

/** After the last field. A phone's Done only closes the keyboard, since more may lie beneath it. */
export const finishWith = (submit: () => void) =>
  Platform.OS === 'web' ? submit : Keyboard.dismiss;

/** Gives the props that link a TextBox to the fields around it. */
export function useTypedFieldPlace(name: string) {
  const ref = useRef<TextInput>(null);
  const editor = usePlace(name, true, () => ref.current?.focus());
  const [enterKeyHint, setEnterKeyHint] = useState<'next' | 'done'>('next');
  useEffect(() => {
    if (ref.current) setEnterKeyHint(editor.order.typedAfter(name) ? 'next' : 'done');
  }, [editor, name]);

  const onEnter = () => (editor.order.typedAfter(name)?.show ?? finishWith(editor.submit))();
  return { ref, enterKeyHint, onEnter };
}
