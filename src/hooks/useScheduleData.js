import { useSelector } from 'react-redux';
import { useServices } from './useServices';

// The repository loads each part once. Reading it in a selector picks up a refreshed schedule in
// the same render as its network.

export function useTimetable() {
  return useSelector(useServices().scheduleRepository.getTimetable);
}

export function useGeometry() {
  return useSelector(useServices().scheduleRepository.getGeometry);
}
