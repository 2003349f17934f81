import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BrandScreen } from '../../components/layout/BrandScreen';
import { usePlatform } from '../../hooks/usePlatform';
import { ServicesContext } from '../../hooks/useServices';
import { StorageResetContext } from '../../hooks/useStorageReset';
import { FatalScreen } from '../../screens/fatal/FatalScreen';
import {
  openStorage,
  resetStorage,
  type OpenStorageResult,
} from '../../services/storage';
import { OverlayProvider } from './OverlayProvider';

type StorageState = OpenStorageResult | { status: 'opening' | 'resetting' };

/** Renders children while the database is open, and the launch or fatal screen otherwise. */
export function StorageProvider({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const startReset = useCallback(() => setState({ status: 'resetting' }), []);

  useEffect(() => {
    if (state.status === 'opening') {
      openStorage(platform).then(setState);
    } else if (state.status === 'resetting') {
      resetStorage(platform).then(setState);
    }
    return state.status === 'open' ? state.connection.close : undefined;
  }, [platform, state]);

  if (state.status === 'failed') {
    return (
      <OverlayProvider>
        <FatalScreen
          failure={state.failure}
          onRetry={() => setState({ status: 'opening' })}
          onReset={startReset}
        />
      </OverlayProvider>
    );
  }
  if (state.status !== 'open') {
    return <BrandScreen />;
  }
  const { DatabaseProvider } = state.connection;
  return (
    <DatabaseProvider>
      <ServicesContext value={state.context}>
        <StorageResetContext value={startReset}>{children}</StorageResetContext>
      </ServicesContext>
    </DatabaseProvider>
  );
}
