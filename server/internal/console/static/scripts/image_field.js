import { handleUploads } from './lib/upload.js';

for (const field of document.querySelectorAll('[data-image-field]')) {
  const urlInput = field.querySelector('input[type="hidden"]');
  const image = field.querySelector('img');

  handleUploads(field, imageUrl => {
    urlInput.value = imageUrl;
    image.src = imageUrl;
  });
  field.querySelector('[data-remove-image]').addEventListener('click', () => {
    urlInput.value = '';
    image.removeAttribute('src');
    field.querySelector('input[type="file"]').focus();
  });
}
