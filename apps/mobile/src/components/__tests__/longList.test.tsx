import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LongList } from '../LongList';

const listOf = lifts => <LongList data={lifts} renderItem={({ item }) => <Text>{item}</Text>} />;

it('survives the late measurement of a row that a search has filtered out', () => {
  render(listOf(['Press', 'Swing', 'Snatch']));
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.index === 2,
  ).props;

  screen.rerender(listOf(['Press']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } })).not.toThrow();
});
