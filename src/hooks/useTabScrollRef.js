import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

/** Returns the ref for a tab's list, which then scrolls to the top when its tab is pressed again. */
export function useTabScrollRef() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return scrollRef;
}
