import type { MailComposerOptions } from 'expo-mail-composer';

type ComposerStatus = 'sent' | 'saved' | 'cancelled' | 'undetermined';

interface OpenComposer {
  options: MailComposerOptions;
  close(status: ComposerStatus): void;
  fail(error: Error): void;
}

function createState() {
  return {
    isMailAvailable: true,
    writeError: undefined as Error | undefined,
    shareError: undefined as Error | undefined,
    composers: [] as OpenComposer[],
    sharedUris: [] as string[],
    clipboardText: '',
    fileContentsByUri: new Map<string, string>(),
  };
}

/** The device as the mail, sharing, clipboard and file modules see it. */
export const fakeMailModules = {
  ...createState(),
  reset() {
    Object.assign(this, createState());
  },
};

export const expoMailComposerMock = {
  MailComposerStatus: {
    UNDETERMINED: 'undetermined',
    SENT: 'sent',
    SAVED: 'saved',
    CANCELLED: 'cancelled',
  },
  isAvailableAsync: async () => fakeMailModules.isMailAvailable,
  composeAsync: (options: MailComposerOptions) =>
    new Promise((resolve, reject) => {
      fakeMailModules.composers.push({
        options,
        close: status => resolve({ status }),
        fail: reject,
      });
    }),
};

export const expoSharingMock = {
  isAvailableAsync: async () => true,
  async shareAsync(uri: string) {
    if (fakeMailModules.shareError) {
      throw fakeMailModules.shareError;
    }
    fakeMailModules.sharedUris.push(uri);
  },
};

export const expoClipboardMock = {
  getStringAsync: async () => fakeMailModules.clipboardText,
  async setStringAsync(text: string) {
    fakeMailModules.clipboardText = text;
    return true;
  },
};

export const expoFileSystemMock = {
  Paths: { cache: 'file:///cache' },
  File: class {
    readonly uri: string;

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }

    create() {
      this.write('');
    }

    write(content: string) {
      if (fakeMailModules.writeError) {
        throw fakeMailModules.writeError;
      }
      fakeMailModules.fileContentsByUri.set(this.uri, content);
    }
  },
};
