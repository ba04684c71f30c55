// An emailed link carries its token in the URL fragment. This posts it and removes it from the history entry.
const form = document.querySelector('form[data-token-link]');

if (form && location.hash) {
  form.elements.link.value = location.hash;
  form.hidden = true;
  history.replaceState(null, '', location.pathname);
  form.submit();
}
