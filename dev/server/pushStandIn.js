export const pushStandIn = () => ({});
