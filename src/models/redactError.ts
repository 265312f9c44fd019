const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

// A Hermes or V8 frame with a script location, such as
// "    at saveNote (address at index.android.bundle:1:2048)".
const STACK_FRAME_PATTERN =
  /^ {4}at .+\.(bundle|jsbundle|[cm]?[jt]sx?)\S*:\d+:\d+\)?$/;

function extractStackFrames({stack = '', message}: Error): string[] {
  // `stack` repeats `message`, whose own lines can resemble frames.
  return stack
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line) && !message.includes(line));
}

function createReportableError(className: string, frames: string[]): Error {
  // Crashlytics shows `message` but not `name`, so both hold the class name.
  return Object.assign(new Error(className), {
    name: className,
    stack: [className, ...frames].join('\n'),
  });
}

/**
 * Returns a new error with only the class name and stack frames of `error`.
 * A message, cause or other property can hold a note, name, query, coordinate
 * or token, so none is copied.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return createReportableError('UnknownError', []);
  }
  const className = ERROR_CLASS_PATTERN.test(error.name) ? error.name : 'Error';
  return createReportableError(className, extractStackFrames(error));
}
