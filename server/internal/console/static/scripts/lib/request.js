const MESSAGES = {
  unreachable:
    'The server can’t be reached. Check your connection and try again.',
  signedOut:
    'You were signed out. Sign in again in another tab, then try again here.',
  failed: 'Something went wrong on our side. Try again in a moment.',
};

/** Returns the body of a successful response. Otherwise throws an Error whose message is written for the editor. */
export async function fetchText(url, options) {
  let response;
  let body;
  try {
    response = await fetch(url, { ...options, redirect: 'manual' });
    body = await response.text();
  } catch (cause) {
    throw new Error(MESSAGES.unreachable, { cause });
  }
  if (response.type === 'opaqueredirect' || response.status === 401)
    throw new Error(MESSAGES.signedOut);
  if (response.ok) return body;
  throw new Error(
    response.headers.get('Content-Type')?.startsWith('text/plain')
      ? body
      : MESSAGES.failed,
  );
}

const DEBOUNCE_MS = 200;

/**
 * Returns a function that fills `container` with the server's HTML fragment. Each call cancels the previous one, so a
 * slow response never replaces a newer one. A call without `url` empties `container`.
 */
export function createFragmentLoader(container, onLoad) {
  let controller;
  return async (url, options) => {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    if (!url) return container.replaceChildren();
    await new Promise(resolve => setTimeout(resolve, DEBOUNCE_MS));
    try {
      container.innerHTML = await fetchText(url, { ...options, signal });
      onLoad();
    } catch (error) {
      if (signal.aborted) return;
      container.replaceChildren(
        Object.assign(document.createElement('p'), {
          textContent: error.message,
        }),
      );
    }
  };
}
