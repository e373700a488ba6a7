import {
  relativeAddress,
  resolveAddress,
} from '../../../src/domain/references/addresses';

/** Where a page is told that it is served from. No such host can exist. */
export const SITE_ORIGIN = 'https://project.invalid';

export const siteUrl = (path: string) =>
  `${SITE_ORIGIN}/${relativeAddress('', path)}`;

/** Scripts hand back the full addresses that they read from `img.src`. */
export const withoutOrigin = (address: string) =>
  address === SITE_ORIGIN || address.startsWith(`${SITE_ORIGIN}/`)
    ? `/${address.slice(SITE_ORIGIN.length + 1)}`
    : address;

export const resolveInSite = (fromPath: string, address: string) =>
  resolveAddress(fromPath, withoutOrigin(address));
