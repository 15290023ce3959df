import { createBoardLayout } from './boardLayout';

const WINDOW_WIDTH = 390;

describe.each([
  ['left to right', false],
  ['right to left', true],
])('%s', (_name, isRightToLeft) => {
  const layout = createBoardLayout({ windowWidth: WINDOW_WIDTH, columnCount: 6, isRightToLeft });
  const toWindowX = (startOffset) => (isRightToLeft ? WINDOW_WIDTH - startOffset : startOffset);

  test.each([
    { pageIndex: 0, startOffset: 150, expectedIndex: 0 },
    { pageIndex: 0, startOffset: 330, expectedIndex: 1 },
    { pageIndex: 2, startOffset: 2, expectedIndex: 2 },
    { pageIndex: 5, startOffset: 30, expectedIndex: 4 },
    { pageIndex: 5, startOffset: 390, expectedIndex: 5 },
  ])(
    'offset $startOffset of page $pageIndex is in column $expectedIndex',
    ({ pageIndex, startOffset, expectedIndex }) => {
      expect(layout.getColumnIndexAt(toWindowX(startOffset), pageIndex)).toBe(expectedIndex);
    },
  );

  test('auto-scrolls back at the start edge and forward at the end edge', () => {
    expect([10, 195, 380].map(toWindowX).map(layout.getAutoScrollStep)).toEqual([-1, 0, 1]);
  });
});

test('a board that fits the window does not scroll', () => {
  const layout = createBoardLayout({ windowWidth: 1200, columnCount: 3, isRightToLeft: false });

  expect(layout.getScrollOffset(2)).toBe(0);
});
