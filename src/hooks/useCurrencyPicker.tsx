import { CurrencySheet } from '../components/modals/CurrencySheet';
import { useOverlays } from '../components/modals/overlayContexts';

export function useCurrencyPicker(): (
  selectedCode: string,
) => Promise<string | null> {
  const { presentOverlay } = useOverlays();
  return selectedCode =>
    presentOverlay(onClose => (
      <CurrencySheet selectedCode={selectedCode} onClose={onClose} />
    ));
}
