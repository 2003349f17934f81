import { createContext } from 'react';
import type { AmountFormat } from '../domain/amountFormat';
import type { Move } from '../domain/records';
import { useRequiredContext } from './useRequiredContext';

export const MoveContext = createContext<{
  move: Move;
  amountFormat: AmountFormat;
} | null>(null);

export function useMove(): Move {
  return useRequiredContext(MoveContext, 'MoveContext').move;
}

export function useAmountFormat(): AmountFormat {
  return useRequiredContext(MoveContext, 'MoveContext').amountFormat;
}
