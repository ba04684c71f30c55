import { fetchText } from './request.js';

/** Uploads each image chosen in the "uploadButton" partial within `container`, and passes its URL to `onUpload`. */
export function handleUploads(container, onUpload) {
  const input = container.querySelector('[data-upload-limit]');
  const button = input.closest('label');
  const errorMessage = container.querySelector('[data-upload-error]');

  input.addEventListener('change', async () => {
    const [file] = input.files;
    if (!file) return;
    errorMessage.textContent = '';
    button.ariaBusy = 'true';
    try {
      const maxBytes = Number(input.dataset.uploadLimit);
      if (file.size > maxBytes)
        throw new Error(
          `Choose a picture of ${Math.round(maxBytes / 2 ** 20)} MB or less.`,
        );
      onUpload(
        await fetchText('/console/images', { method: 'POST', body: file }),
      );
    } catch (error) {
      errorMessage.textContent = error.message;
    } finally {
      button.ariaBusy = null;
      input.value = '';
    }
  });
}
