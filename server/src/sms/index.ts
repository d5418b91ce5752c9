import type { Subject } from '../subject';

export const sms: Subject = {};
