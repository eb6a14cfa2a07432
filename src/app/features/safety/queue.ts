import { type ReportedPost, reportsChanged, safetyApi, type UserReport } from '../../../contract/safety.ts';
import { useEvent, useSession } from '../../runtime/context.ts';
import { type FetchedPages, refetch, usePages } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';

export function refetchReports(session: Session): Promise<void> {
  return refetch(session, safetyApi.reportedPosts, safetyApi.userReports, safetyApi.suspended);
}

export function useReports(): { posts: FetchedPages<ReportedPost>; users: FetchedPages<UserReport> } {
  const session = useSession();
  useEvent(reportsChanged, () => void refetchReports(session));
  return {
    posts: usePages(safetyApi.reportedPosts, {}, { live: true }),
    users: usePages(safetyApi.userReports, {}, { live: true }),
  };
}
