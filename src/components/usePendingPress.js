import {useRef, useState} from 'react';

/** Ignores further presses until the promise that `onPress` returned has settled. */
export function usePendingPress(onPress) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {handlePress, isPending};
}
