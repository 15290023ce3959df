import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

function renderCell() {
  const staleHandler = jest.fn();
  render(<ListCell testID="cell" index={9} onLayout={staleHandler} />);
  return { staleHandler, emitLayout: screen.getByTestId('cell').props.onLayout };
}

test('a late layout event of a recycled cell reaches the handler of its new index', () => {
  const { staleHandler, emitLayout } = renderCell();
  const currentHandler = jest.fn();
  screen.rerender(<ListCell index={8} onLayout={currentHandler} />);

  emitLayout({});

  expect(currentHandler).toHaveBeenCalledTimes(1);
  expect(staleHandler).not.toHaveBeenCalled();
});

test('a late layout event of a removed cell is dropped', () => {
  const { staleHandler, emitLayout } = renderCell();
  screen.unmount();

  emitLayout({});

  expect(staleHandler).not.toHaveBeenCalled();
});
