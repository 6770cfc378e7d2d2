// A screen that is one long list. Only the rows in view are mounted.
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { View } from 'react-native';

import { useMemorySlot } from '@/state/memory';
import { sizes, spacing } from '@/theme';
import { Button, type ButtonProps } from '@/ui/Button';
import { FloatingButton, useFloatingClearance } from '@/ui/FloatingButton';
import { Header, type HeaderProps } from '@/ui/Header';
import { DISMISS_ON_DRAG } from '@/ui/KeyboardScroll';
import { themed } from '@/ui/styles';
import { useLayout } from '@/ui/useLayout';

import { MountedWhileSized } from './MountedWhileSized';
import { RowFrame } from './RowFrame';

export interface ListProps {
  /** The record whose detail is showing beside the list. */
  openId?: string;
}

export interface ListScreenProps<Row> {
  /** Under which its scroll position is remembered. */
  name: string;
  /** Undefined while they are being read, so that the empty state never flashes. */
  rows: Row[] | undefined;
  header: HeaderProps;
  /** Search and filters, below the header. */
  controls?: ReactNode;
  empty: ReactElement | null;
  /** It floats, except in a short window, where it would hide the first rows and joins the header. */
  action?: ButtonProps;
  /** For an action that follows a choice of rows, and so must stay in reach however far they go. */
  alwaysFloats?: boolean;
  onEndReached?(): void;
  renderRow(row: Row, previous: Row | undefined): ReactElement;
}

// FlashList would otherwise hold the scroll position steady, and so hide a new first row.
const UNANCHORED = { disabled: true };

/** How far past the screen rows are kept ready. A browser's default is twice a phone's. */
const DRAW_DISTANCE = 250;

type SlotProps<Row> = Pick<ListScreenProps<Row>, 'renderRow'> & { row: Row; previous?: Row };

function RowSlot<Row>({ row, previous, renderRow }: SlotProps<Row>) {
  return (
    <View style={[useStyles().row, { paddingHorizontal: useLayout().listMargin }]}>
      {renderRow(row, previous)}
    </View>
  );
}

/** While `renderRow` keeps its identity, a save redraws only the rows that it changed. */
const Slot = memo(RowSlot, isEqual) as typeof RowSlot;

export function ListScreen<Row extends { id: string }>(props: ListScreenProps<Row>) {
  const { name, rows, header, controls, empty, action, onEndReached, renderRow } = props;
  const styles = useStyles();
  const place = useMemorySlot(`${name} offset`, 0);
  const list = useRef<FlashListRef<Row>>(null);
  const { isShort, listMargin } = useLayout();
  const floats = !isShort || props.alwaysFloats;
  const clearance = useFloatingClearance();

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) => (
      <Slot row={item} previous={rows?.[index - 1]} renderRow={renderRow} />
    ),
    [renderRow, rows]
  );
  const returnToPlace = () => {
    const offset = place.recall();
    if (offset > 0) list.current?.scrollToOffset({ offset, animated: false });
  };

  return (
    <View style={styles.page}>
      <View style={styles.column}>
        <MountedWhileSized>
          <FlashList
            ref={list}
            tabIndex={0}
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={renderItem}
            CellRendererComponent={RowFrame}
            ListHeaderComponent={
              <View style={[styles.top, { paddingHorizontal: listMargin }]}>
                <Header
                  actions={action && !floats && <Button look="main" icon="plus" {...action} />}
                  {...header}
                />
                {controls}
                {rows?.length === 0 && empty}
              </View>
            }
            contentContainerStyle={{ paddingBottom: floats ? clearance : spacing.sm }}
            maintainVisibleContentPosition={UNANCHORED}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={DISMISS_ON_DRAG}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            onLoad={returnToPlace}
            onScroll={({ nativeEvent }) => place.remember(nativeEvent.contentOffset.y)}
            drawDistance={DRAW_DISTANCE}
          />
        </MountedWhileSized>
        {action && floats && <FloatingButton {...action} />}
      </View>
    </View>
  );
}

const useStyles = themed((colour) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colour.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
  top: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
}));
