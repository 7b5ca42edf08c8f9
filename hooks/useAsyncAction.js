import { useRef, useState } from "react";

/**
 * Returns { runAction, isRunning, error } for the async function `action`. A call made while one is
 * running (a double tap) is ignored. `error` is the last rejection, until the next call.
 */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    let error = null;
    try {
      await action(...parameters);
    } catch (actionError) {
      error = actionError;
    }
    isRunningRef.current = false;
    setState({ isRunning: false, error });
  }

  return { ...state, runAction };
}
