import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

/** Long enough for the tap to land. */
const SETTLE_MS = 500;

/** Holds a value while a finger is on the view that takes these props, so that rows cannot swap under it. */
export function useSteady<Value>(value: Value): [Value, ViewProps] {
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const onTouchStart = () => {
    clearTimeout(timer.current);
    setHeld((before) => before ?? { value });
  };
  const release = () => {
    timer.current = setTimeout(() => setHeld(null), SETTLE_MS);
  };
  return [held ? held.value : value, { onTouchStart, onTouchEnd: release, onTouchCancel: release }];
}
