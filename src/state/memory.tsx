// A list's search, filter and place. They are kept above the navigator, because the browser's
// Back can remount a layout.
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useMemo,
  useReducer,
  useState,
} from 'react';

const blank = () => ({ id: uniqueId(), memory: new Map<string, unknown>() });

const MemoryContext = createContext({ ...blank(), forgetAll: noop });

/** `id` changes when all is forgotten. A list takes it as its key, and so starts afresh. */
export const useMemory = () => use(MemoryContext);

export function MemoryProvider({ children }: { children: ReactNode }) {
  const [current, forgetAll] = useReducer(blank, null, blank);
  const value = useMemo(() => ({ ...current, forgetAll }), [current]);
  return <MemoryContext value={value}>{children}</MemoryContext>;
}

/** For a value that changes too often to render on, such as a scroll offset. */
export function useMemorySlot<Value>(key: string, initial: Value) {
  const { memory } = useMemory();
  const recall = () => (memory.get(key) as Value | undefined) ?? initial;
  const remember = useCallback((value: Value) => void memory.set(key, value), [memory, key]);
  return { recall, remember };
}

export function useRemembered<Value>(key: string, initial: Value): [Value, (next: Value) => void] {
  const { recall, remember } = useMemorySlot(key, initial);
  const [value, setValue] = useState(recall);
  const change = useCallback(
    (next: Value) => {
      remember(next);
      setValue(next);
    },
    [remember]
  );
  return [value, change];
}
