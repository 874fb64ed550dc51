import { render, screen } from '@testing-library/react-native';
import { SheetHost } from '../SheetHost';

it('keeps a native view around the screens while no sheet is open, so that opening one moves none', () => {
  render(<SheetHost />);

  expect(screen.root).toHaveProp('collapsable', false);
});
