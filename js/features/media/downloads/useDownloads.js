import {useEffect} from 'react';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import memoize from 'lodash/memoize';
import {create} from 'zustand';
import {useServices} from '../../../services/ServicesContext';
import {useIsOnline} from '../../../state/connectivityStore';
import {refreshQueries} from '../../../state/refreshQueries';
import {showSnackbar} from '../../../state/snackbarStore';
import {useIsForeground} from '../../../state/useIsForeground';
import {createDownloadQueue} from './createDownloadQueue';
import {measureDownloads} from './downloadRepository';

const DOWNLOADS_QUERY_KEY = ['downloads'];

/** The bytes that the running transfer has stored, keyed by media id. */
const useProgressStore = create(() => ({}));

// The app has one query client, and so one queue.
const getDownloadQueue = memoize((queryClient, services) =>
  createDownloadQueue(services, {
    onChange: () => refreshQueries(queryClient, DOWNLOADS_QUERY_KEY),
    onProgress: (mediaId, storedBytes) => useProgressStore.setState({[mediaId]: storedBytes}),
    onStorageError: () => showSnackbar(t('media.errors.storage')),
  }),
);

/** A mutation that calls the named method of the download queue. */
export function useDownloadMutation(methodName, options) {
  const queue = getDownloadQueue(useQueryClient(), useServices());
  return useMutation({mutationFn: (argument) => queue[methodName](argument), ...options});
}

/** A query for every Download with its storedBytes, oldest first. */
export function useDownloads() {
  const services = useServices();
  return useQuery({queryKey: DOWNLOADS_QUERY_KEY, queryFn: () => measureDownloads(services)});
}

/** Returns the Download of a media item with its live storedBytes, or undefined. */
export function useDownload(mediaId) {
  const download = useDownloads().data?.find((candidate) => candidate.mediaId === mediaId);
  const liveBytes = useProgressStore((progress) => progress[mediaId]);
  return download && {...download, storedBytes: liveBytes ?? download.storedBytes};
}

/** Continues interrupted downloads at launch, on reconnection and on each return to the foreground. */
export function useResumeDownloads() {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const {mutate: resumeDownloads} = useDownloadMutation('resumeDownloads');
  useEffect(() => {
    if (isOnline && isForeground) {
      resumeDownloads();
    }
  }, [isOnline, isForeground, resumeDownloads]);
}
