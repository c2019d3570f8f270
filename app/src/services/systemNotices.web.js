// In a browser the app's own banner is the whole notice.
export const allowSystemNotices = async () => {};
export const showSystemNotice = async () => {};
export const watchSystemTaps = () => () => {};
export const clearSystemNotices = async () => {};
