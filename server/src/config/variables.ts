// Settings keep `${NAME}` as it is written, and only a request holds its value.

const VARIABLE = /\$\{([a-z_]\w*)\}/gi;

/** What a header can carry. `fetch` refuses the rest by quoting all of it. */
export const PRINTABLE_ASCII = /^[\t -~]*$/;

/** True where each `${` opens a variable. */
export function hasSoundVariables(text: string): boolean {
  return !text.replace(VARIABLE, '').includes('${');
}

/**
 * Puts the environment's value, trimmed, in place of each `${NAME}`.
 * @throws Error naming a variable that is unset, empty or cannot be sent.
 */
export function withVariables(text: string): string {
  return text.replace(VARIABLE, (_, name: string) => {
    const value = process.env[name]?.trim();
    if (value && PRINTABLE_ASCII.test(value)) return value;
    const fault = value
      ? 'holds a line break, or another character that is not printable ASCII'
      : 'is empty or not set';
    throw new Error(`the environment variable ${name} ${fault}`);
  });
}
