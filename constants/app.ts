import appConfig from '@/app.json';

export const APP_VERSION = appConfig.expo.version;
export const SUPPORT_EMAIL = appConfig.expo.extra.supportEmail;
