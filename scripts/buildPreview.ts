import { buildPreview } from '../test/browser/preview';

void buildPreview();
