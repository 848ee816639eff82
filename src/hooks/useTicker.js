import { createContext, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { SECOND_MS } from '../config/limits';
import { selectIsForeground } from '../store/lifecycle';

const TickerContext = createContext(null);

function createTicker() {
  const listeners = new Set();
  let tickCount = 0;
  return {
    getTickCount: () => tickCount,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitTick() {
      tickCount += 1;
      listeners.forEach((listener) => listener());
    },
  };
}

/** Runs the app's only one-second timer, in the foreground, so that all countdowns change together. */
export function TickerProvider({ children }) {
  const [ticker] = useState(createTicker);
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground) return undefined;
    ticker.emitTick();
    const intervalId = setInterval(ticker.emitTick, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isForeground, ticker]);

  return <TickerContext value={ticker}>{children}</TickerContext>;
}

export function useTicker() {
  return useContext(TickerContext);
}
