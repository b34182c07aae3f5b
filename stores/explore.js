import { create } from 'zustand';
import { EMIRATES } from '@/domain/emirates';
import { onSessionEnd } from './session';

const NO_FILTERS = { emirate: null, universityId: null };
const BLANK = { text: '', ...NO_FILTERS };

/** What Explore's three tabs share: the typed text and the filters. */
export const useExplore = create(() => BLANK);

export const setSearchText = (text) => useExplore.setState({ text });

// The chosen university may lie outside a new emirate.
export const setEmirate = (emirate) =>
  useExplore.setState({ emirate, universityId: null });

export const setUniversity = (universityId) =>
  useExplore.setState({ universityId });

export const clearFilters = () => useExplore.setState(NO_FILTERS);

/** Starts from a link's parameters, which anyone may have edited. */
export function exploreFrom({ q = '', emirate, universityId }) {
  if (!q && !emirate && !universityId) return;
  useExplore.setState({
    text: String(q),
    emirate: EMIRATES.includes(emirate) ? emirate : null,
    universityId: universityId ? String(universityId) : null,
  });
}

onSessionEnd(() => useExplore.setState(BLANK));
