export const SIGN_IN_CODE_LENGTH = 6;

/** Returns the address without spaces and in lower case, or null if it cannot be one. */
export function parseEmail(text: string): string | null {
  const email = text.replace(/\s/g, '').toLowerCase();
  return /^[^@]+@[^@.,]+(\.[^@.,]+)+$/.test(email) ? email : null;
}

/** Extracts the code from typed digits or from a pasted sentence that holds other numbers too. */
export function extractSignInCode(text: string): string {
  const completeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (completeCode ?? text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
