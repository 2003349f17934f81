import { AppState } from 'react-native';
import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { ScreenReader } from '../../src/platform/ScreenReader';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../test/fakes/deviceServices';
import { createFileServices } from './fileServices';
import { PREVIEW_VIEWS } from './views';

/** A hidden tab counts as the background. */
const appLifecycle: AppLifecycle = {
  getState: () => (document.hidden ? 'background' : 'active'),
  subscribeToState: listener =>
    AppState.addEventListener('change', () => listener(appLifecycle.getState()))
      .remove,
};

const screenReader: ScreenReader = {
  announceMessage(message) {
    document.getElementById('announcement')?.replaceChildren(message);
  },
  focusView(view) {
    // react-native-web renders a View as a DOM element.
    Object.assign(view as unknown as HTMLElement, { tabIndex: -1 }).focus({
      preventScroll: true,
    });
  },
};

function getBrowserSeparator(type: 'decimal' | 'group'): string {
  return (
    new Intl.NumberFormat()
      .formatToParts(1000000.5)
      .find(part => part.type === type)?.value ?? ''
  );
}

/** platform is what App receives; device holds the fakes beneath it, which scenarios configure. */
export function createPreviewPlatform(): {
  device: FakeDeviceServices;
  platform: PlatformServices;
} {
  const device = createFakeDeviceServices();
  device.clock.getEpochMs = () => Date.now();
  device.clock.getMonotonicMs = () => performance.now();
  device.localization.timeZone =
    new Intl.DateTimeFormat().resolvedOptions().timeZone;
  device.localization.numberSeparators = {
    decimalSeparator: getBrowserSeparator('decimal'),
    groupingSeparator: getBrowserSeparator('group'),
  };
  device.notificationScheduler.permission = 'granted';
  return {
    device,
    platform: {
      ...device,
      ...createFileServices(device),
      appLifecycle,
      screenReader,
      views: PREVIEW_VIEWS,
    },
  };
}
