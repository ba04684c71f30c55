// The formatting buttons, picture upload and live preview of the article form.
import { createFragmentLoader } from './lib/request.js';
import { handleUploads } from './lib/upload.js';

// Unlike setRangeText, execCommand keeps the undo history and fires an input event.
function replaceSelection(textarea, text) {
  textarea.focus();
  document.execCommand('insertText', false, text);
}

function getSelectedText(textarea) {
  return textarea.value.slice(textarea.selectionStart, textarea.selectionEnd);
}

function prefixLines(textarea, linePrefix) {
  textarea.selectionStart =
    textarea.value.slice(0, textarea.selectionStart).lastIndexOf('\n') + 1;
  replaceSelection(
    textarea,
    linePrefix +
      getSelectedText(textarea).replace(/\n(?=.)/g, `\n${linePrefix}`),
  );
}

function wrapSelection(textarea, prefix, suffix) {
  // Markdown ignores emphasis that ends in a space, and a double click can select one.
  textarea.selectionEnd =
    textarea.selectionStart + getSelectedText(textarea).trimEnd().length;
  const text = getSelectedText(textarea) || 'text';
  const textStart = textarea.selectionStart + prefix.length;
  replaceSelection(textarea, prefix + text + suffix);
  textarea.setSelectionRange(textStart, textStart + text.length);
}

for (const editor of document.querySelectorAll('[data-article-editor]')) {
  const textarea = editor.querySelector('textarea');
  const preview = editor.querySelector('[data-preview]');

  const loadPreview = createFragmentLoader(preview, () => {
    for (const link of preview.querySelectorAll('a')) link.target = '_blank';
  });
  const updatePreview = () =>
    loadPreview('/console/articles/preview', {
      method: 'POST',
      body: new URLSearchParams(new FormData(textarea.form)),
    });
  editor.addEventListener('input', updatePreview);
  updatePreview();

  for (const button of editor.querySelectorAll('.markdown-toolbar button')) {
    const { linePrefix, prefix, suffix } = button.dataset;
    button.addEventListener('click', () =>
      linePrefix
        ? prefixLines(textarea, linePrefix)
        : wrapSelection(textarea, prefix, suffix),
    );
  }

  handleUploads(editor, imageUrl => {
    textarea.selectionStart = textarea.selectionEnd;
    replaceSelection(textarea, `\n\n![Describe the picture](${imageUrl})\n\n`);
  });
}
