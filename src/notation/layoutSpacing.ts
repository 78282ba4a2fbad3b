import type { Expr } from './expr';

/** What a sign does in a row, which sets the space around it, as in TeX. */
export type Role = 'operand' | 'relation' | 'operator' | 'prefix' | 'function' | 'pause';

const SIGNS: [Role, string[]][] = [
  ['relation', [...'=≈≠<>≤≥⊥∥∈∉⊂⊄⇒→']],
  ['operator', [...'+−×·÷±∩:']],
  ['prefix', [...'∠△[']],
  ['function', ['sin', 'cos', 'tan']],
  ['pause', [...',;∴∵']],
];
const ROLES = new Map(SIGNS.flatMap(([role, signs]) => signs.map((sign) => [sign, role] as const)));

function roleOf(item: Expr): Role {
  if (item.kind === 'power') return roleOf(item.base);
  return (item.kind === 'symbol' && ROLES.get(item.text)) || 'operand';
}

/** An operator with no operand before it, such as the minus of −1, is a prefix. */
export function rolesOf(items: readonly Expr[]): Role[] {
  const roles: Role[] = [];
  for (const item of items) {
    const role = roleOf(item);
    roles.push(role === 'operator' && roles[roles.length - 1] !== 'operand' ? 'prefix' : role);
  }
  return roles;
}

/** The space between two neighbours, in ems. */
export function spaceBetween(left: Role, right: Role): number {
  if (left === 'pause') return 0.3;
  if (left === 'relation' || right === 'relation') return 0.22;
  if (left === 'operator' || right === 'operator') return 0.15;
  return left === 'function' || (left === 'operand' && right === 'function') ? 0.15 : 0;
}

/** A line may start with a relation, as a derivation's does, and may end with an operator or a comma. */
export const breaksBetween = (left: Role, right: Role): boolean =>
  left === 'operator' || left === 'pause' || right === 'relation';
