export const permissions = [
  'scan',
  'redeem',
  'issue',
  'refund',
  'customers',
  'analytics',
  'settings',
] as const;
export type Permission = (typeof permissions)[number];

export interface Membership {
  role: 'owner' | 'staff';
  permissions: readonly Permission[];
  active: boolean;
}

/** Abilities that any one of several permissions gives. */
const sharedAbilities = {
  lookUp: ['scan', 'redeem', 'issue', 'refund', 'customers'],
  addVehicle: ['scan', 'customers'],
  readGroups: ['customers', 'settings'],
} as const satisfies Record<string, readonly Permission[]>;

/** What a route or a button asks of a staff member. `staff` is anyone active in the shop. */
export type Ability = Permission | keyof typeof sharedAbilities | 'staff' | 'owner';

const isShared = (ability: Ability): ability is keyof typeof sharedAbilities =>
  ability in sharedAbilities;

/** The permission matrix. The server enforces it and the app hides by it. */
export function may(member: Membership | null | undefined, ability: Ability): boolean {
  if (!member?.active) return false;
  if (member.role === 'owner' || ability === 'staff') return true;
  if (ability === 'owner') return false;
  const granting: readonly Permission[] = isShared(ability) ? sharedAbilities[ability] : [ability];
  return granting.some((permission) => member.permissions.includes(permission));
}

/** Starting points for the toggles. None includes `refund`: the owner must choose that. */
export const presets = {
  washer: ['scan', 'redeem'],
  cashier: ['scan', 'redeem', 'issue', 'customers'],
  manager: ['scan', 'redeem', 'issue', 'customers', 'analytics', 'settings'],
} as const satisfies Record<string, readonly Permission[]>;
export type Preset = keyof typeof presets;

/** Each once, in the order of `permissions`, so that equal sets are equal lists. */
export const inOrder = (chosen: readonly Permission[]): Permission[] =>
  permissions.filter((permission) => chosen.includes(permission));
