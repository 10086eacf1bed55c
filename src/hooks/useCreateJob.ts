import { useRef } from "react";

import { findEntitlement } from "@/db/entitlementRepository";
import { insertJob, type ClientQuote } from "@/db/jobRepository";
import { getMonthlyJobLimit } from "@/domain/entitlement";
import type { Job } from "@/domain/job";
import type { Result } from "@/lib/result";
import { clearFilters } from "@/store/jobFiltersSlice";
import { useAppDispatch } from "@/store/store";

import { useDatabaseWrite } from "./useDatabaseWrite";

const DOUBLE_TAP_INTERVAL_MS = 500;

type CreateJobResult = Result<Job, "limitReached" | "writeFailed" | "doubleTap">;

/** Returns whether a tap at this moment is the second half of a double tap that created job. */
export function isWithinDoubleTap(job: Job): boolean {
  return Math.abs(Date.now() - Date.parse(job.createdAt)) < DOUBLE_TAP_INTERVAL_MS;
}

/** Returns a function that saves a new job within the monthly limit, once per double tap. */
export function useCreateJob(): (clientQuote: ClientQuote) => CreateJobResult {
  const dispatch = useAppDispatch();
  const runWrite = useDatabaseWrite();
  const lastCreatedJob = useRef<Job | null>(null);

  return (clientQuote) => {
    if (lastCreatedJob.current && isWithinDoubleTap(lastCreatedJob.current)) {
      return { ok: false, error: "doubleTap" };
    }
    const write = runWrite((database, now) =>
      insertJob(database, clientQuote, now, getMonthlyJobLimit(findEntitlement(database), now)),
    );
    if (!write.ok) return { ok: false, error: "writeFailed" };

    const insertion = write.value;
    if (insertion.ok) {
      lastCreatedJob.current = insertion.value;
      // An active filter could hide the new job from Jobs.
      dispatch(clearFilters());
    }
    return insertion;
  };
}
