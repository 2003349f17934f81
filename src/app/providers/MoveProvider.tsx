import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { MoveContext } from '../../hooks/useMove';
import { useServices } from '../../hooks/useServices';
import { findMove, getAmountFormat } from '../../services/moves';

/** Renders children while a move exists, and fallback otherwise. */
export function MoveProvider({
  fallback,
  children,
}: PropsWithChildren<{ fallback: ReactElement }>): ReactElement {
  const services = useServices();
  const move = useDatabaseQuery(findMove);
  const value = useMemo(
    () => move && { move, amountFormat: getAmountFormat(services) },
    [move, services],
  );
  return value ? <MoveContext value={value}>{children}</MoveContext> : fallback;
}
