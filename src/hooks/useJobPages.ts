import { useInfiniteQuery } from "@tanstack/react-query";

import { useDatabase } from "@/context/DatabaseContext";
import { getJobPage, type JobCursor } from "@/db/jobListQueries";
import type { JobFilters, JobSummary } from "@/domain/job";

import { DATABASE_QUERY_SCOPE } from "./useDatabaseQuery";

export function useJobPages(filters: JobFilters): { jobs: JobSummary[]; loadNextPage: () => void } {
  const database = useDatabase();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_SCOPE, "jobPages", filters],
    queryFn: ({ pageParam }: { pageParam: JobCursor | null }) =>
      getJobPage(database, filters, pageParam),
    initialPageParam: null,
    initialData: () => ({ pages: [getJobPage(database, filters, null)], pageParams: [null] }),
    getNextPageParam: (page) => page.nextCursor,
    throwOnError: true,
  });

  return {
    jobs: data.pages.flatMap((page) => page.jobs),
    loadNextPage: () => {
      // Cancelling a refetch would keep pages from before the latest write.
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
