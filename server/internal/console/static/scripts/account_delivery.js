// Refreshes the editors list while an invitation is queued, so that a failed delivery shows without a reload.
import { fetchText } from './lib/request.js';
import { localizeTimestamps } from './timestamps.js';

const POLL_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 30;

const countQueued = root =>
  root.querySelectorAll('[data-delivery="queued"]').length;

async function pollDeliveries(list) {
  for (
    let pollCount = 0;
    pollCount < MAX_POLL_COUNT && countQueued(list) > 0;
    pollCount++
  ) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    // After a failed request the list keeps its last state until the next poll.
    const html = await fetchText('/console/editors').catch(() => '');
    const page = new DOMParser().parseFromString(html, 'text/html');
    const latestList = page.getElementById('editor-list');
    if (latestList && countQueued(latestList) !== countQueued(list)) {
      list.replaceChildren(...latestList.children);
      localizeTimestamps(list);
    }
  }
}

const editorList = document.getElementById('editor-list');
if (editorList) pollDeliveries(editorList);
