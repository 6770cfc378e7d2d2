// A screen that is one long list. Only the rows in view are mounted.
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { View } from 'react-native';

import { useMemorySlot } from '@/state/memory';
import { sizes, spacing } from '@/theme';
import { Button, type ButtonProps } from '@/ui/Button';
import { FloatingButton, useFloatingClearance } from '@/ui/FloatingButton';
import { Header, type HeaderProps } from '@/ui/Header';
import { themed } from '@/ui/styles';
import { useLayout } from '@/ui/useLayout';

import { LongList } from './LongList';
import { MountedWhileSized } from './MountedWhileSized';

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
  /** The rows are pieces of cards, with no space between them. */
  isJoined?: boolean;
  renderRow(row: Row): ReactElement;
}

type SlotProps<Row> = Pick<ListScreenProps<Row>, 'renderRow' | 'isJoined'> & { row: Row };

function RowSlot<Row>({ row, isJoined, renderRow }: SlotProps<Row>) {
  return (
    <View
      style={{
        paddingHorizontal: useLayout().listMargin,
        paddingBottom: isJoined ? 0 : spacing.md,
      }}
    >
      {renderRow(row)}
    </View>
  );
}

/** While `renderRow` keeps its identity, a save redraws only the rows that it changed. */
const Slot = memo(RowSlot, isEqual) as typeof RowSlot;

export function ListScreen<Row extends { id: string }>(props: ListScreenProps<Row>) {
  const { name, rows, header, controls, empty, action, isJoined, onEndReached, renderRow } = props;
  const styles = useStyles();
  const place = useMemorySlot(`${name} offset`, 0);
  const list = useRef<FlashListRef<Row>>(null);
  const { isShort, listMargin, listWidth } = useLayout();
  const floats = !isShort || props.alwaysFloats;
  const clearance = useFloatingClearance();

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Row>) => (
      <Slot row={item} isJoined={isJoined} renderRow={renderRow} />
    ),
    [isJoined, renderRow]
  );
  const returnToPlace = () => {
    const offset = place.recall();
    if (offset > 0) list.current?.scrollToOffset({ offset, animated: false });
  };

  return (
    <View style={styles.page}>
      <View style={styles.column}>
        <MountedWhileSized>
          <LongList
            ref={list}
            data={rows}
            renderItem={renderItem}
            ListHeaderComponent={
              <View style={[styles.top, { paddingHorizontal: listMargin }]}>
                <Header
                  room={listWidth - 2 * listMargin}
                  {...header}
                  actions={
                    action && !floats ? (
                      <>
                        {header.actions}
                        <Button
                          look="main"
                          icon={header.actions ? undefined : 'plus'}
                          {...action}
                        />
                      </>
                    ) : (
                      header.actions
                    )
                  }
                />
                {controls}
                {rows?.length === 0 && empty}
              </View>
            }
            contentContainerStyle={{ paddingBottom: floats ? clearance : spacing.sm }}

            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            onLoad={returnToPlace}
            onScroll={({ nativeEvent }) => place.remember(nativeEvent.contentOffset.y)}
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
}));
