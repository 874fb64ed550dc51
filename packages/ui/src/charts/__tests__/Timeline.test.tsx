import { act, render, screen } from '@testing-library/react-native';
import { Timeline } from '../Timeline';
import { layOutChart, touchChart } from './touch';

function chartOf(values, { firstDay = 1, isBeforeGap = false } = {}) {
  const points = values.map((value, index) => ({
    value,
    date: new Date(2027, 0, firstDay + index),
    isBeforeGap,
  }));
  return (
    <Timeline
      points={points}
      formatDate={() => ''}
      describe={(date, value) => `${value} on day ${date.getDate()}`}
    />
  );
}

const axisLabels = () =>
  screen.root
    .findAll(({ type }) => type === 'RNSVGTSpan')
    .flatMap(({ props }) => props.content || []);

const readout = () => screen.queryByText(/ on day /, { includeHiddenElements: true });

it('labels its axis for the new values, also when it is drawn twice in one frame', async () => {
  render(chartOf([38, 42]));
  layOutChart();

  screen.rerender(chartOf([17.6, 41.6]));
  screen.rerender(chartOf([17.6, 41.6]));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(axisLabels()).toEqual(['20', '30', '40']);
});

it('says the value and date of the point nearest to a touch', () => {
  render(chartOf([38, 40, 42]));
  layOutChart();

  touchChart(290, 80);

  expect(readout()).toHaveTextContent('42 on day 3');
});

it('takes a touch in a gap for the nearest point', () => {
  render(chartOf([38, 42], { isBeforeGap: true }));
  layOutChart();

  touchChart(120, 80);

  expect(readout()).toHaveTextContent('38 on day 1');
});

it('forgets a touch when it is given other days', () => {
  render(chartOf([38, 40, 42]));
  layOutChart();
  touchChart(290, 80);

  screen.rerender(chartOf([38, 40, 42], { firstDay: 10 }));

  expect(readout()).toBeNull();
});
