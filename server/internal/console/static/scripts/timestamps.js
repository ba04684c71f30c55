const formatter = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** Rewrites each server-rendered UTC timestamp within `root` in the browser's time zone. */
export function localizeTimestamps(root) {
  for (const element of root.querySelectorAll('time[datetime]')) {
    element.textContent = formatter.format(new Date(element.dateTime));
  }
}

localizeTimestamps(document);
