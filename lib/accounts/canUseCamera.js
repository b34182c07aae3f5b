export const canUseCamera = true;
