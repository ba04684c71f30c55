import { useState } from 'react';

import { removeInvisibleCharacters } from '../domain/text';

export interface AutosavedText {
  value: string;
  /** `value` is on screen but not in storage. */
  hasFailed: boolean;
  setValue(text: string): Promise<boolean>;
  /** Resolves to true once `value` is stored. */
  flush(): Promise<boolean>;
  /** Returns `value` to the stored text. */
  discardDraft(): void;
}

/**
 * Stores every keystroke through `saveText`, which resolves to false on failure.
 * Read `storedText` in the same component, so that it is current when a
 * finished save drops the draft.
 */
export function useAutosavedText(
  storedText: string,
  saveText: (text: string) => Promise<boolean>,
): AutosavedText {
  const [draft, setDraft] = useState<{ text: string; hasFailed: boolean }>();

  async function setValue(typedText: string) {
    const text = removeInvisibleCharacters(typedText);
    const attempt = { text, hasFailed: draft?.hasFailed ?? false };
    setDraft(attempt);
    const isStored = await saveText(text);
    const outcome = isStored ? undefined : { text, hasFailed: true };
    setDraft(current => (current === attempt ? outcome : current));
    return isStored;
  }

  return {
    value: draft?.text ?? storedText,
    hasFailed: draft?.hasFailed ?? false,
    setValue,
    flush: async () => (draft ? setValue(draft.text) : true),
    discardDraft: () => setDraft(undefined),
  };
}
