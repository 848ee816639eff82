import { useEffect, useState } from 'react';

export function useIsAfterFirstFrame() {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);

  useEffect(() => {
    const requestId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(requestId);
  }, []);

  return isAfterFirstFrame;
}
