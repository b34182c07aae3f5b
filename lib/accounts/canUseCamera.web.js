// Browsers offer the camera only over HTTPS and on localhost.
export const canUseCamera = Boolean(navigator.mediaDevices);
