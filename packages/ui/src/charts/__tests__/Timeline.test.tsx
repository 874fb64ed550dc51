import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Timeline } from '../Timeline';

function chartOf(...values) {
  const points = values.map((value, index) => ({ value, date: new Date(2027, 0, index + 1) }));
  return <Timeline points={points} formatDate={() => ''} />;
}

const axisLabels = () =>
  screen.root
    .findAll(({ type }) => type === 'RNSVGTSpan')
    .flatMap(({ props }) => props.content || []);

it('labels its axis for the new values, also when it is drawn twice in one frame', async () => {
  render(chartOf(38, 42));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320 } } });

  screen.rerender(chartOf(17.6, 41.6));
  screen.rerender(chartOf(17.6, 41.6));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(axisLabels()).toEqual(['20', '30', '40']);
});
