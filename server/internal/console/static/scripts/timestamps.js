// Rewrites each server-rendered UTC timestamp in the browser's time zone.
const formatter = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short' });

for (const element of document.querySelectorAll('time[datetime]')) {
  element.textContent = formatter.format(new Date(element.dateTime));
}
