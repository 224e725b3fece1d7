/** Such as `Chrome 140`. It stands where a device gives its system's version. */
export const BROWSER_VERSION =
  /(Chrome|Firefox|Safari)\/\d+/.exec(navigator.userAgent)?.[0].replace('/', ' ') ?? 'Browser';
