// A list's search, filter and place. They are kept above the navigator, because the browser's
// Back can remount a layout.
import { createContext, type ReactNode, use, useCallback, useState } from 'react';

const MemoryContext = createContext(new Map<string, unknown>());

export function MemoryProvider({ children }: { children: ReactNode }) {
  const [memory] = useState(() => new Map<string, unknown>());
  return <MemoryContext value={memory}>{children}</MemoryContext>;
}

/** For a value that changes too often to render on, such as a scroll offset. */
export function useMemorySlot<Value>(key: string, initial: Value) {
  const memory = use(MemoryContext);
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
