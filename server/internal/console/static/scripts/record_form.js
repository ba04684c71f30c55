// Keeps what an editor typed: asks before leaving with unsaved changes, and submits only when the server can accept it.
import { fetchText } from './lib/request.js';

function serializeForm(form) {
  return new URLSearchParams(new FormData(form)).toString();
}

for (const form of document.querySelectorAll('[data-record-form]')) {
  const errorMessage = form.querySelector('[data-save-error]');
  const savedState = 'unsaved' in form.dataset ? null : serializeForm(form);
  let isSubmitting = false;

  window.addEventListener('beforeunload', event => {
    if (!isSubmitting && serializeForm(form) !== savedState) event.preventDefault();
  });
  // A page restored from the back-forward cache keeps its script state.
  window.addEventListener('pageshow', () => (isSubmitting = false));

  form.addEventListener('submit', async event => {
    event.preventDefault();
    if (isSubmitting || form.ariaBusy) return;
    if (form.querySelector('[aria-busy="true"]')) {
      errorMessage.textContent = 'A picture is still uploading. Save again when it appears.';
      return;
    }
    errorMessage.textContent = '';
    form.ariaBusy = 'true';
    try {
      await fetchText('/console/session');
      isSubmitting = true;
      form.submit();
    } catch (error) {
      errorMessage.textContent = `Not saved yet. ${error.message}`;
    } finally {
      form.ariaBusy = null;
    }
  });
}
