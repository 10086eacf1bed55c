import type { Job, LoggedJob, UnloggedJob } from "./job";
import { groupByKey } from "../lib/collections";

/** A job without its labor lines, as the jobs table and the backup file hold it. */
export type JobRecord = Omit<UnloggedJob, "laborLines"> | Omit<LoggedJob, "laborLines">;

export type JobLaborRecord = Job["laborLines"][number] & { jobId: string };

/** Joins records into jobs. actualHours must be non-null on exactly the lines of logged jobs. */
export function joinJobRecords(jobs: JobRecord[], jobLabor: JobLaborRecord[]): Job[] {
  const linesByJobId = groupByKey(jobLabor, (line) => line.jobId);
  return jobs.map((job) => {
    const laborLines = (linesByJobId.get(job.id) ?? []).map(({ jobId, ...line }) => line);
    return { ...job, laborLines } as Job;
  });
}
