import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { spacing } from '../../../theme';
import { COLUMN_GAP, createBoardLayout } from '../boardLayout';
import { useBoardPaging } from '../hooks/useBoardPaging';
import { useDealActions } from '../hooks/useDealActions';
import { useDealDrag } from '../hooks/useDealDrag';
import { BoardColumn } from './BoardColumn';
import { DragPreview } from './DragPreview';
import { StageSheet } from './StagePicker';
import { WonSheet } from './WonSheet';

/** Render it as a direct child of Screen: the dragged card is positioned in window coordinates. */
export function Board({ columns, pageIndex, onPageChange }) {
  const { width: windowWidth } = useWindowDimensions();
  const isRightToLeft = useIsRightToLeft();
  const { moveDeal, markLost } = useDealActions();
  const [dealToMove, setDealToMove] = useState(null);
  const [dealToWin, setDealToWin] = useState(null);
  const layout = useMemo(
    () => createBoardLayout({ windowWidth, columnCount: columns.length, isRightToLeft }),
    [columns.length, isRightToLeft, windowWidth],
  );

  const handleDrop = useCallback(
    (deal, columnIndex) => {
      const column = columns[columnIndex];
      if (column.outcome === 'won') {
        setDealToWin(deal);
      } else if (column.outcome === 'lost') {
        markLost(deal);
      } else {
        moveDeal(deal, column);
      }
      onPageChange(columnIndex);
    },
    [columns, markLost, moveDeal, onPageChange],
  );
  const { gesture, scrollStyle } = useBoardPaging({ layout, pageIndex, onPageChange });
  const { drag, targetIndex, controls } = useDealDrag({
    layout,
    pageIndex,
    onPageChange,
    onDrop: handleDrop,
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.columns, { width: layout.contentWidth }, scrollStyle]}>
            {columns.map((column, index) => (
              <BoardColumn
                key={column.key}
                testID={`board-column-${index}`}
                column={column}
                width={layout.columnWidth}
                isCurrent={index === pageIndex}
                isDropTarget={index === targetIndex && column.stageId !== drag.deal.stageId}
                draggedDealId={drag?.deal.id}
                dragControls={controls}
                onPickStage={setDealToMove}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {drag && (
        <DragPreview drag={drag} width={layout.cardWidth} translation={controls.translation} />
      )}
      {dealToMove && (
        <StageSheet
          stageId={dealToMove.stageId}
          onSelect={(stage) => moveDeal(dealToMove, stage)}
          onClose={() => setDealToMove(null)}
        />
      )}
      {dealToWin && <WonSheet deal={dealToWin} onClose={() => setDealToWin(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', paddingTop: spacing.sm, paddingBottom: spacing.md },
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP, paddingHorizontal: spacing.gutter },
});
