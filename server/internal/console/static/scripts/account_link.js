// An emailed link carries its token in the URL fragment. This posts it and removes it from the history entry.
const form = document.querySelector('form[data-token-link]');

function submitFragment() {
  if (!location.hash) return;
  form.elements.link.value = location.hash;
  history.replaceState(null, '', location.pathname);
  form.submit();
}

if (form) {
  submitFragment();
  addEventListener('hashchange', submitFragment);
}
