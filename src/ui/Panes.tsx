// A list and its detail: side by side on a wide window, one over the other on a narrow one.
// Both are always rendered and only their styles change, so rotating remounts nothing.
import { createContext, type ReactNode, use } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { sizes } from '@/theme';

import { themed } from './styles';
import { useLayout } from './useLayout';

interface Props {
  list: ReactNode;
  /** Which of the two a narrow window shows. */
  front: 'list' | 'detail';
  /** On a wide window too, the detail alone. */
  isListFolded?: boolean;
  children: ReactNode;
}

// Unlike `display: none`, this keeps the list's size and place. A phone leaves the pane drawn, to
// be seen under the detail as it slides away.
const unseen = Platform.select({
  web: { visibility: 'hidden' } as ViewStyle,
  default: { pointerEvents: 'none' } as ViewStyle,
});

const CoveredContext = createContext(false);

/** True within a list that its detail is covering. */
export const useIsCovered = () => use(CoveredContext);

export function Panes({ list, front, isListFolded, children }: Props) {
  const styles = useStyles();
  const { isWide, listWidth } = useLayout();
  const isSplit = isWide && !isListFolded;
  const hidesList = !isSplit && front !== 'list';
  const hidesDetail = !isSplit && front !== 'detail';
  return (
    <View style={styles.panes}>
      <View
        aria-hidden={hidesList}
        collapsable={false}
        style={[
          isSplit ? [styles.beside, { width: listWidth }] : StyleSheet.absoluteFill,
          hidesList && unseen,
        ]}
      >
        <CoveredContext value={hidesList}>{list}</CoveredContext>
      </View>
      <View
        aria-hidden={hidesDetail}
        collapsable={false}
        style={[styles.detail, hidesDetail && unseen]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = themed((colour) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colour.page },
  beside: { borderRightWidth: sizes.outline, borderRightColor: colour.edge },
  detail: { flex: 1 },
}));
