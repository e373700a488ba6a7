import type {Target} from '../../../src/domain/references/addresses';

export const FRAME_BLOCKED = 'The preview shows no other page in a frame.';

export const describeBlocked = (url: string, why?: string) =>
  `Blocked ${url}. ${why ?? 'The preview loads only https addresses.'}`;

export const describeMissing = (path: string) =>
  `Missing file: ${path} is not in this project.`;

export const describeLeftOut = (target: Target, address: string) =>
  target.kind === 'file'
    ? describeMissing(target.path)
    : describeBlocked(address);
