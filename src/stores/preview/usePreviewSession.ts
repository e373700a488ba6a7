import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {Site} from '../../domain/site';
import {PreviewSession} from './PreviewSession';
import type {PreviewState} from './state';

/** One preview for as long as a component lives. `site` must be stable. */
export function usePreviewSession(site: Site | null): PreviewSession {
  const [session] = useState(() => new PreviewSession());
  useEffect(() => session.setSite(site), [session, site]);
  useEffect(() => () => session.setSite(null), [session]);
  return session;
}

export const usePreview = <Value>(
  session: PreviewSession,
  select: (state: PreviewState) => Value,
) => useStore(session.store, select);
