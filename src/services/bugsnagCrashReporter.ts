import Bugsnag, { type Event } from '@bugsnag/expo';

import { disabledCrashReporter, type CrashReporter } from './crashReporter';

/** Reports unhandled errors to Bugsnag. Reporting is off without `apiKey`. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return disabledCrashReporter;
  }
  const client = Bugsnag.createClient({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Bugsnag copies thrown values and error causes into the metadata.
    redactedKeys: [/./],
    logger: null,
    onError: removeUserData,
  });
  return {
    reportRenderError(error) {
      client.notify(
        error instanceof Error ? error : new Error('Non-Error value thrown'),
        event => {
          event.unhandled = true;
          event.severity = 'error';
        },
      );
    },
  };
}

/**
 * Leaves the error class, the stack and the device model. Any free text could
 * quote a VIN or an order line.
 */
function removeUserData(event: Event) {
  for (const error of event.errors) {
    // The stack parser can turn the later lines of a message into frames.
    error.stacktrace = error.stacktrace.filter(
      ({ file }) => file && !error.errorMessage.includes(file),
    );
    error.errorMessage = '';
  }
  event.device.id = undefined;
  event.setUser();
}
