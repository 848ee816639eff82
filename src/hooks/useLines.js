import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getLines } from '../domain/networkIndex';
import { selectNetworkIndex } from '../store/schedule';

export function useLines(lineIds) {
  const networkIndex = useSelector(selectNetworkIndex);
  return useMemo(() => getLines(networkIndex, lineIds), [networkIndex, lineIds]);
}
