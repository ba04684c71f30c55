import {
  HTMLContentModel,
  HTMLElementModel,
  type CustomRendererProps,
  type TBlock,
} from 'react-native-render-html';

import { isHttpsUrl } from '../../domain/links';
import { ArticleImage } from './ArticleImage';
import { CellRenderer, TableRenderer } from './articleTableRenderers';
import { ArticleVideo } from './ArticleVideo';

function ImageRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const { src, alt } = tnode.attributes;
  return src ? <ArticleImage key={src} url={src} description={alt} /> : null;
}

function VideoRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const { src = '' } = tnode.attributes;
  return isHttpsUrl(src) ? <ArticleVideo url={src} /> : null;
}

export const articleRenderers = {
  img: ImageRenderer,
  iframe: VideoRenderer,
  table: TableRenderer,
  th: CellRenderer,
  td: CellRenderer,
};

export const articleElementModels = {
  iframe: HTMLElementModel.fromCustomModel({
    tagName: 'iframe',
    contentModel: HTMLContentModel.block,
    isVoid: true,
  }),
};
