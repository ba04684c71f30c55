// A search result is an unchecked checkbox. Checking it moves it to the selection, where unchecking it drops it on save.
import { createFragmentLoader } from './lib/request.js';

for (const picker of document.querySelectorAll('[data-picker]')) {
  const searchInput = picker.querySelector('input[type="search"]');
  const results = picker.querySelector('.picker-results');
  const selection = picker.querySelector('.picker-selection');
  const findCheckbox = (list, value) =>
    list.querySelector(`input[value="${CSS.escape(value)}"]`);

  const loadResults = createFragmentLoader(results, () => {
    for (const { value } of selection.querySelectorAll(':checked'))
      findCheckbox(results, value)?.closest('li').remove();
    results.scrollIntoView({ block: 'nearest' });
  });

  let pendingSearch;
  searchInput.addEventListener('input', () => {
    const query = searchInput.value.trim();
    pendingSearch = loadResults(
      query && `${picker.dataset.picker}?${new URLSearchParams({ q: query })}`,
    );
  });

  // Enter would otherwise submit, and so publish, the form.
  picker.addEventListener('keydown', async event => {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    if (event.target !== searchInput) return event.target.click();
    // The results on screen can still be those of the previous query.
    await pendingSearch;
    if (document.activeElement === searchInput) {
      results.querySelector('input')?.focus();
    }
  });

  results.addEventListener('change', ({ target }) => {
    const item = target.closest('li');
    const nextControl =
      item.nextElementSibling?.querySelector('input') ?? searchInput;
    findCheckbox(selection, target.value)?.closest('li').remove();
    selection.append(item);
    nextControl.focus();
  });
}
