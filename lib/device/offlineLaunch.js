/** An installed app starts without a network already. */
export function allowOfflineLaunch() {}
