// Links back to a list keep its search, filters and page, so an editor can work through the results one by one.
for (const link of document.querySelectorAll('.back-link, [data-list-link]')) {
  link.search ||= sessionStorage.getItem(link.pathname) ?? '';
}

for (const toolbar of document.querySelectorAll('form.toolbar')) {
  sessionStorage.setItem(location.pathname, location.search);

  // A filter applies at once only for a pointer, because an arrow key also fires a change event.
  let isPointerInput = false;
  toolbar.addEventListener('pointerdown', () => (isPointerInput = true));
  toolbar.addEventListener('keydown', () => (isPointerInput = false));
  toolbar.addEventListener('change', ({ target }) => {
    if (isPointerInput && target.matches('select')) toolbar.requestSubmit();
  });
}
