import type {FileType} from '../domain/project/fileTypes';

export const space = {xs: 4, s: 8, m: 12, l: 16, page: 18, xl: 24} as const;

export const TOUCH_TARGET = 44;

/** Lists and forms stop growing here, so that tablets stay readable. */
export const CONTENT_WIDTH = 720;

export const CLEAR = 'transparent';

export const FILE_HUES: Record<FileType, string> = {
  html: '#e8552d',
  css: '#9f7aea',
  js: '#e2c012',
  json: '#3fb984',
  php: '#7f88c9',
  md: '#4aa3df',
  svg: '#f09a3e',
  text: '#8a93a3',
  image: '#e267a8',
  font: '#d1695c',
  audio: '#2fb8c6',
  video: '#5b8def',
};

/** Glassmorphism's backdrop: soft pools of colour, placed in % of the screen. */
export const GLASS_POOLS = [
  {color: '#45239f', x: 5, y: 12, radius: 75},
  {color: '#731c61', x: 105, y: 48, radius: 65},
  {color: '#09445c', x: 5, y: 92, radius: 70},
] as const;

/** How strongly a frosted panel shows its sheen and, if opaque, its own pools. */
export const FROST = {sheen: 0.03, pools: 0.7} as const;
