import { act, fireEvent, screen } from '@testing-library/react-native';

export function layOutChart() {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320 } } });
}

export function touchChart(locationX, locationY) {
  const [surface] = screen.root.findAll(({ props }) => 'onResponderRelease' in props);
  const event = { nativeEvent: { locationX, locationY }, preventDefault: jest.fn() };
  act(() => {
    surface.props.onResponderGrant(event);
    surface.props.onResponderRelease(event);
  });
}
