/** Where the browser stand-ins keep their state in localStorage. Browser tests preset it. */
export const STORAGE_KEYS = {
  direction: 'dev:direction',
  installationToken: 'dev:installation-token',
  pushPermission: 'dev:push-permission',
  showsBanners: 'dev:shows-banners',
  tokens: 'dev:tokens',
};
