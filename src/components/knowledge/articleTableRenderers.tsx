import { createContext, use } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  TNodeChildrenRenderer,
  type CustomRendererProps,
  type TBlock,
  type TNode,
} from 'react-native-render-html';

import { createThemedStyles, radius, spacing } from '../../theme';

const CHARACTER_WIDTH = 9;
const CELL_PADDING = 2 * spacing.sm;
/** Longer text wraps instead of widening its column. */
const MAX_COLUMN_LENGTH = 11;
const MIN_COLUMN_LENGTH = 4;

const ColumnWidthsContext = createContext<number[]>([]);

function listRows(node: TNode): TNode[] {
  return node.tagName === 'tr' ? [node] : node.children.flatMap(listRows);
}

function getTextLength(node: TNode): number {
  return node.type === 'text'
    ? node.data.length
    : node.children.reduce((sum, child) => sum + getTextLength(child), 0);
}

function estimateColumnWidths(table: TNode): number[] {
  const widths: number[] = [];
  for (const cell of listRows(table).flatMap(row => row.children)) {
    const length = Math.max(
      MIN_COLUMN_LENGTH,
      Math.min(getTextLength(cell), MAX_COLUMN_LENGTH),
    );
    widths[cell.nodeIndex] = Math.max(
      widths[cell.nodeIndex] ?? 0,
      length * CHARACTER_WIDTH + CELL_PADDING,
    );
  }
  return widths;
}

/** Columns share the width by the length of their text. A wide table scrolls sideways. */
export function TableRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnWidths = estimateColumnWidths(tnode);
  const tableWidth = Math.max(
    width - 2 * spacing.lg,
    fontScale * columnWidths.reduce((sum, value) => sum + value, 0),
  );
  return (
    <ScrollView horizontal style={styles.scroller}>
      <View style={[styles.table, { width: tableWidth }]}>
        <ColumnWidthsContext value={columnWidths}>
          <TNodeChildrenRenderer tnode={tnode} />
        </ColumnWidthsContext>
      </View>
    </ScrollView>
  );
}

export function CellRenderer({
  TDefaultRenderer,
  ...props
}: CustomRendererProps<TBlock>) {
  const flex = use(ColumnWidthsContext)[props.tnode.nodeIndex] ?? 1;
  return <TDefaultRenderer {...props} style={{ ...props.style, flex }} />;
}

const useStyles = createThemedStyles(colors => ({
  scroller: { marginBottom: spacing.lg },
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
