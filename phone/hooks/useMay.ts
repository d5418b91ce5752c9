import { may, type Ability } from '@carwash/core/permissions';
import { useMe } from './useMe';

export function useMay(): (ability: Ability) => boolean {
  const { staff } = useMe();
  return (ability) => may(staff, ability);
}
