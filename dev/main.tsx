import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import './preview.css';
import { applyScenario } from './scenarios/applyScenario';
import { createPreviewPlatform } from './standIns/createPreviewPlatform';
import { simulateFontScale } from './standIns/fontScale';
import { loadStorage, persistStorageOnChange } from './standIns/persistence';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const scenarioName = parameters.get('scenario');
  const { device, platform } = createPreviewPlatform();
  simulateFontScale(Number(parameters.get('fontScale') ?? 1));

  if (scenarioName) {
    await applyScenario(scenarioName, device, platform);
    // A reload then keeps the user's changes instead of applying the scenario again.
    history.replaceState(null, '', location.pathname);
  } else {
    await loadStorage(device);
  }
  if (parameters.get('persist') !== 'false') {
    persistStorageOnChange(device);
  }
  // The benchmark times the launch from this mark.
  performance.mark('interaction-start');
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App platform={platform} />,
  );
}

startPreview();
