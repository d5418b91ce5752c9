import type { Subject } from '../subject';

export const customers: Subject = {};
