import { getAdjacentIndex } from '@/domain/playlistOrder';

test.each([
  { index: 5, offset: 1, isRepeating: false, expectedIndex: 6 },
  { index: 0, offset: -1, isRepeating: false, expectedIndex: null },
  { index: 98, offset: 1, isRepeating: false, expectedIndex: null },
  { index: 0, offset: -1, isRepeating: true, expectedIndex: 98 },
  { index: 98, offset: 1, isRepeating: true, expectedIndex: 0 },
])(
  'from $index by $offset, with isRepeating = $isRepeating, gives $expectedIndex',
  ({ index, offset, isRepeating, expectedIndex }) => {
    expect(getAdjacentIndex(index, offset, isRepeating)).toBe(expectedIndex);
  },
);
