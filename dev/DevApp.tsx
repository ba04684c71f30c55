import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDevDependencies } from './createDevDependencies';
import { PreviewMailComposerHost } from './standIns/PreviewMailComposer';

const dependencies = createDevDependencies();

export function DevApp() {
  return (
    <>
      <App dependencies={dependencies} />
      {Platform.OS === 'web' && <PreviewMailComposerHost />}
    </>
  );
}
