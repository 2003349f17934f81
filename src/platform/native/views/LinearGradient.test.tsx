import { render, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import NativeLinearGradient from 'react-native-linear-gradient';
import { LinearGradient } from './LinearGradient';

const COLORS = ['#14532D', '#15803D'];
const STYLE = { padding: 16 };

function renderGradient() {
  render(
    <LinearGradient colors={COLORS} style={STYLE}>
      <Text>Header</Text>
    </LinearGradient>,
  );
  return screen.UNSAFE_getByType(NativeLinearGradient);
}

test('draws colors from the top left corner to the bottom right', () => {
  expect(renderGradient().props).toMatchObject({
    colors: COLORS,
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  });
});

test('renders children outside the legacy native view', () => {
  const nativeView = renderGradient();

  expect(screen.getByText('Header')).toBeVisible();
  expect(within(nativeView).queryByText('Header')).toBeNull();
});

test('applies style to the container', () => {
  renderGradient();

  expect(screen.root).toHaveStyle(STYLE);
});
