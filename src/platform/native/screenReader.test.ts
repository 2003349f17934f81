import { AccessibilityInfo, View } from 'react-native';
import { screenReader } from './screenReader';

test('announceMessage passes message to the screen reader', () => {
  screenReader.announceMessage('Payment saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Payment saved',
  );
});

test('focusView sends a focus event to view', () => {
  const view = new View({});

  screenReader.focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    view,
    'focus',
  );
});
