import {clientsClaim} from 'workbox-core';
import {precacheAndRoute, type PrecacheEntry} from 'workbox-precaching';

/** Every file of the site, filled in by the build. */
declare const SITE_FILES: PrecacheEntry[];

// There is no skipWaiting: a new version waits until every tab has closed,
// so an open session goes on loading its screens from its own version.
precacheAndRoute(SITE_FILES, {ignoreURLParametersMatching: [/./]});

// The first visit, too, loads from the cache if the network goes.
clientsClaim();
