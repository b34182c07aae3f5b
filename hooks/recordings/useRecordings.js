import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  addRecording,
  deleteRecording,
  fetchAllRecordings,
  fetchCourseRecordings,
  fetchPlayback,
  fetchRecording,
} from '@/lib/recordings/service';

export const RECORDINGS_KEY = ['recordings'];

export const useCourseRecordings = (courseId) =>
  usePagedQuery({
    queryKey: [...RECORDINGS_KEY, 'course', courseId],
    fetchPage: (cursor) => fetchCourseRecordings(courseId, cursor),
  });

export const useAllRecordings = () =>
  usePagedQuery({
    queryKey: [...RECORDINGS_KEY, 'all'],
    fetchPage: fetchAllRecordings,
  });

export const useRecording = (id) =>
  useQuery({
    queryKey: [...RECORDINGS_KEY, 'one', id],
    queryFn: () => fetchRecording(id),
  });

/** A signed URL, fetched once a visit and then only by `refetch`. */
export const usePlayback = (id) =>
  useQuery({
    queryKey: ['playback', id],
    queryFn: () => fetchPlayback(id),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });

export const useAddRecording = () =>
  useWrite({ mutationFn: addRecording, invalidates: [RECORDINGS_KEY] });

export const useDeleteRecording = () =>
  useWrite({ mutationFn: deleteRecording, invalidates: [RECORDINGS_KEY] });
