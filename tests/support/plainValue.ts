/** Reads a plain exact form, such as (2√13-4)/3 or 4π+2√13π, into sorted reduced terms, without the app's arithmetic. */
export function termsOf(text) {
  const [, body = text, shared = '1'] = /^\((.*)\)\/(\d+)$/.exec(text) ?? [];
  const gcd = (a, b) => (b ? gcd(b, a % b) : a);
  return body
    .split(/(?=[+-])/)
    .map((term) => {
      const parts = /^([+-]?)(\d*)(?:√(\d+))?(π²?)?(?:\/\(?(\d*)(π²?)?\)?)?$/.exec(term);
      if (!parts) throw new Error(`Not a plain exact form: ${text}`);
      const [, sign, top, root = '1', pi = '', bottom = '1', piBelow = ''] = parts;
      const [n, d] = [BigInt(top || 1), BigInt(bottom || 1) * BigInt(shared)];
      return `√${root}${pi}/${piBelow} × ${sign === '-' ? '-' : ''}${n / gcd(n, d)}/${d / gcd(n, d)}`;
    })
    .sort();
}
