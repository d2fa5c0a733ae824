import type { Listing } from '../../../../domain/models/listing';
import type { Report } from '../../../../domain/models/report';
import { useServices } from '../../../context/ServicesContext';
import { type LiveQuery, useLiveQuery } from '../../../hooks/useLiveQuery';
import { useUserId } from '../../../store/sessionStore';

export const useOpenReports = (): LiveQuery<Report[]> =>
  useLiveQuery(
    ['openReports', useUserId()],
    useServices().repositories.reports.watchOpenReports,
  );

export const useHiddenListings = (): LiveQuery<Listing[]> =>
  useLiveQuery(
    ['hiddenListings', useUserId()],
    useServices().repositories.reports.watchHiddenListings,
  );
