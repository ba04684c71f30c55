import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  HTMLContentModel,
  HTMLElementModel,
  TNodeChildrenRenderer,
  type CustomRendererProps,
  type TBlock,
  type TNode,
} from 'react-native-render-html';

import { isHttpsUrl } from '../../domain/links';
import { createThemedStyles, radius, spacing } from '../../theme';
import { ArticleImage } from './ArticleImage';
import { ArticleVideo } from './ArticleVideo';

const MIN_COLUMN_WIDTH = 112;

function ImageRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const { src, alt } = tnode.attributes;
  return src ? <ArticleImage key={src} url={src} description={alt} /> : null;
}

function VideoRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const { src = '' } = tnode.attributes;
  return isHttpsUrl(src) ? <ArticleVideo url={src} /> : null;
}

function countColumns(node: TNode): number {
  return node.tagName === 'tr'
    ? node.children.length
    : Math.max(0, ...node.children.map(countColumns));
}

/** A table that is too wide for the phone scrolls sideways. */
function TableRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const tableWidth = Math.max(
    width - 2 * spacing.lg,
    countColumns(tnode) * MIN_COLUMN_WIDTH * fontScale,
  );
  return (
    <ScrollView horizontal style={styles.scroller}>
      <View style={[styles.table, { width: tableWidth }]}>
        <TNodeChildrenRenderer tnode={tnode} />
      </View>
    </ScrollView>
  );
}

export const articleRenderers = {
  img: ImageRenderer,
  iframe: VideoRenderer,
  table: TableRenderer,
};

export const articleElementModels = {
  iframe: HTMLElementModel.fromCustomModel({
    tagName: 'iframe',
    contentModel: HTMLContentModel.block,
    isVoid: true,
  }),
};

const useStyles = createThemedStyles(colors => ({
  scroller: { marginBottom: spacing.lg },
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
