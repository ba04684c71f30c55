export interface CrashReporter {
  /** Reports an error that the error boundary caught and no screen handled. */
  reportRenderError(error: unknown): void;
}

export const disabledCrashReporter: CrashReporter = {
  reportRenderError: () => undefined,
};
