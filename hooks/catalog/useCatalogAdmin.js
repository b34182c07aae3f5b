import { useQuery } from '@tanstack/react-query';
import { useModeratorList } from '@/hooks/moderation/useModeratorList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import * as admin from '@/lib/catalog/adminService';

// An entry's name shows in all of these.
const EVERYWHERE = [
  'catalog',
  'search',
  'reviews',
  'courses',
  'courseName',
  'universities',
].map((key) => [key]);
const meta = { persist: false };

const useCatalogWrite = (mutationFn) =>
  useWrite({ mutationFn, invalidates: EVERYWHERE });

const useAdminList = (key, fetchPage) =>
  useModeratorList(['catalog', 'admin', ...key], fetchPage);

export const useQueue = (kind) =>
  useAdminList(['queue', kind], (cursor) => admin.fetchQueue(kind, cursor));

export const useDuplicates = (universityId) =>
  useAdminList(['duplicates', universityId], (cursor) =>
    admin.fetchDuplicates(universityId, cursor)
  );

export const useRestricted = () =>
  useAdminList(['restricted'], admin.fetchRestricted);

export const useCoverage = () =>
  usePagedQuery({
    queryKey: ['catalog', 'coverage'],
    fetchPage: admin.fetchCoverage,
  });

// Never from the cache: a form starts from it, and would save what is out of date.
export const useRecord = (type, id) =>
  useQuery({
    queryKey: ['catalog', 'admin', 'record', type, id],
    queryFn: () => admin.fetchRecord(type, id),
    gcTime: 0,
    meta,
  });

export const useSaveRecord = (type, id) =>
  useCatalogWrite((values) => admin.saveRecord(type, id, values));
export const useMerge = () => useCatalogWrite(admin.mergeEntries);
export const useSetStatus = () => useCatalogWrite(admin.setStatus);
export const useSetTeaches = () => useCatalogWrite(admin.setTeaches);
export const useKeepApart = () => useCatalogWrite(admin.keepApart);
export const useCloseQueueItem = () => useCatalogWrite(admin.closeQueueItem);
export const useImport = () => useCatalogWrite(admin.sendImport);

/** A dry run of `file`. Its key is apart, so that no edit sends the file again. */
export const useImportPreview = (file, university) =>
  useQuery({
    queryKey: ['importPreview', file.uri, university],
    queryFn: () => admin.sendImport({ file, university, dryRun: true }),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    meta,
  });
