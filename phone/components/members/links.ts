export const memberLink = (id: string, vehicleId?: string) =>
  ({ pathname: '/customers/[id]', params: { id, ...(vehicleId && { vehicleId }) } }) as const;
