import { render, screen } from '@testing-library/react-native';
import { Bars } from '../Bars';
import { layOutChart, touchChart } from './touch';

it('says the value and key of a bar that is touched', () => {
  const bars = [
    { key: 'May', value: 10 },
    { key: 'June', value: 30 },
  ];
  render(
    <Bars
      bars={bars}
      formatKey={String}
      formatValue={String}
      describe={(key, value) => `${value} in ${key}`}
    />,
  );
  layOutChart();

  touchChart(240, 100);

  expect(screen.getByText('30 in June', { includeHiddenElements: true })).toBeOnTheScreen();
});
