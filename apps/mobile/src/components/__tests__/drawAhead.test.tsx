import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LongList } from '../LongList';

// Here the screen is 844 points high, and every row 100.
async function openList() {
  const data = Array.from({ length: 50 }, (_, index) => index + 1);
  render(<LongList testID="list" data={data} renderItem={({ item }) => <Text>Row {item}</Text>} />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it('draws only the rows in view at first', async () => {
  await openList();

  expect(screen.getAllByText(/^Row/)).toHaveLength(9);
});

it('draws ahead as soon as it is scrolled', async () => {
  await openList();

  fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { x: 0, y: 1 } } });

  expect(screen.getByText('Row 12')).toBeOnTheScreen();
});
