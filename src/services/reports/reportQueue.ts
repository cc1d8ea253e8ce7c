import type { UnsentReport } from '@/domain/reports/report';
import type { Attachments } from '@/services/device/services';
import type { LocalValueStore } from '@/services/storage/localValueStore';

const STORAGE_KEY = 'unsentReports';
const NO_REPORTS: readonly UnsentReport[] = [];

/** Oldest first. The result keeps its identity until the queue changes. */
export function listUnsentReports(localValues: LocalValueStore): readonly UnsentReport[] {
  return localValues.get<UnsentReport[]>(STORAGE_KEY) ?? NO_REPORTS;
}

/** The reports that wait on this device, with their screenshot files. */
export class ReportQueue {
  constructor(
    private readonly localValues: LocalValueStore,
    private readonly attachments: Attachments,
  ) {}

  add(report: UnsentReport): Promise<void> {
    return this.write((reports) => [...reports, report]);
  }

  markRefused(report: UnsentReport): Promise<void> {
    return this.update(report, { isRefused: true });
  }

  /** A screenshot is the likeliest cause of a refusal, so the report goes again without it. */
  async retryAsText(report: UnsentReport): Promise<void> {
    await this.update(report, { isRefused: false, screenshotUri: null });
    await this.deleteScreenshot(report);
  }

  async remove(report: UnsentReport): Promise<void> {
    await this.write((reports) => reports.filter(({ id }) => id !== report.id));
    await this.deleteScreenshot(report);
  }

  private update(report: UnsentReport, fields: Partial<UnsentReport>): Promise<void> {
    return this.write((reports) =>
      reports.map((each) => (each.id === report.id ? { ...each, ...fields } : each)),
    );
  }

  private write(computeReports: (reports: readonly UnsentReport[]) => UnsentReport[]): Promise<void> {
    return this.localValues.update<readonly UnsentReport[]>(STORAGE_KEY, (reports = NO_REPORTS) =>
      computeReports(reports),
    );
  }

  private async deleteScreenshot({ screenshotUri }: UnsentReport): Promise<void> {
    if (screenshotUri !== null) await this.attachments.deleteFile(screenshotUri);
  }
}
