// Behaviour that every form shares.

document.querySelector('[aria-invalid="true"]')?.focus();

// A double click must not send a form twice. The delay lets an editor retry a request that stalls.
const RESUBMIT_DELAY_MS = 5000;

document.addEventListener('submit', event => {
  const form = event.target;
  if (event.defaultPrevented || form.method !== 'post') return;
  if (form.ariaBusy) {
    event.preventDefault();
    return;
  }
  form.ariaBusy = 'true';
  setTimeout(() => (form.ariaBusy = null), RESUBMIT_DELAY_MS);
});

// Refuses an oversized file before it is sent.
for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const maxBytes = Number(input.dataset.maxBytes);
    const isTooLarge = input.files[0]?.size > maxBytes;
    input.setCustomValidity(
      isTooLarge
        ? `Choose a file of ${Math.round(maxBytes / 2 ** 20)} MB or less.`
        : '',
    );
    input.reportValidity();
  });
  input.form.addEventListener('submit', event => {
    if (!input.reportValidity()) event.preventDefault();
  });
}
