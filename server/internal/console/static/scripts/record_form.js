// Keeps what an editor typed: asks before leaving with unsaved changes, and submits only when the server can accept it.
import { fetchText } from './lib/request.js';

const SESSION_CHECK_TIMEOUT_MS = 10_000;

function serializeForm(form) {
  return new URLSearchParams(new FormData(form)).toString();
}

/** Returns the reason why the form cannot be saved now, or an empty string. */
async function findSaveError(form) {
  if (form.querySelector('[aria-busy="true"]'))
    return 'A picture is still uploading. Save again when it appears.';
  try {
    await fetchText('/console/session', {
      signal: AbortSignal.timeout(SESSION_CHECK_TIMEOUT_MS),
    });
    return '';
  } catch (error) {
    return `Not saved yet. ${error.message}`;
  }
}

for (const form of document.querySelectorAll('[data-record-form]')) {
  const errorMessage = form.querySelector('[data-save-error]');
  const savedState = 'unsaved' in form.dataset ? null : serializeForm(form);
  // True from a successful check until the navigation that submits the form starts.
  let isSubmitting = false;

  window.addEventListener('beforeunload', event => {
    if (!isSubmitting && serializeForm(form) !== savedState)
      event.preventDefault();
    isSubmitting = false;
  });

  form.addEventListener('submit', async event => {
    if (isSubmitting) return;
    event.preventDefault();
    if (form.ariaBusy) return;
    form.ariaBusy = 'true';
    errorMessage.textContent = await findSaveError(form);
    form.ariaBusy = null;
    isSubmitting = !errorMessage.textContent;
    if (isSubmitting) form.requestSubmit();
  });
}
