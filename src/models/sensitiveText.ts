const SENSITIVE_PATTERN = /code|password|alarm|(?:^|\D)\d{4,8}(?!\d)/i;

/** True for "code", "password", "alarm" or a run of 4 to 8 digits. */
export function containsSensitiveText(text: string): boolean {
  return SENSITIVE_PATTERN.test(text);
}
